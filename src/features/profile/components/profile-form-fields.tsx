import Globe from 'lucide-react-native/icons/globe';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useController, type FieldError } from 'react-hook-form';

import { useToday } from '@/shared/account';
import { Row, RowGroup, Stepper, TextField } from '@/shared/components';
import { useLocalization, type MessageKey } from '@/shared/i18n';

import { DAILY_GOAL_RANGE } from '../profile-schema';
import type { ProfileForm } from '../use-profile-form';
import { LanguageRow } from './language-row';
import { RowControl } from './row-control';

const DAILY_GOAL_STEP_MIN = 15;

/** The fields that Profile setup and Edit profile share. */
export function ProfileFormFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useLocalization();
  const { timeZone } = useToday();
  const displayName = useController({ control: form.control, name: 'displayName' });
  const username = useController({ control: form.control, name: 'username' });
  const dailyGoal = useController({ control: form.control, name: 'dailyGoalMin' });
  const { ref: displayNameRef, ...displayNameField } = displayName.field;
  const { ref: usernameRef, ...usernameField } = username.field;
  const { ref: dailyGoalRef, ...dailyGoalField } = dailyGoal.field;

  function translateError(error: FieldError | undefined): string | undefined {
    return error && t(error.message as MessageKey, DAILY_GOAL_RANGE);
  }

  return (
    <>
      <TextField
        ref={displayNameRef}
        label={t('profile.displayName')}
        value={displayNameField.value}
        error={translateError(displayName.fieldState.error)}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={displayNameField.onChange}
        onBlur={displayNameField.onBlur}
        onSubmitEditing={() => form.setFocus('username')}
      />
      <TextField
        ref={usernameRef}
        label={t('profile.username')}
        prefix="@"
        hint={t('profile.usernameHint')}
        value={usernameField.value}
        error={translateError(username.fieldState.error)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
        onChangeText={usernameField.onChange}
        onBlur={usernameField.onBlur}
      />
      <RowGroup>
        <Row
          title={t('profile.dailyGoal')}
          icon={Target}
          tone="work"
          error={translateError(dailyGoal.fieldState.error)}
          trailing={
            <RowControl>
              <Stepper
                {...DAILY_GOAL_RANGE}
                ref={dailyGoalRef}
                label={t('profile.dailyGoal')}
                unit={t('units.minuteUnit')}
                step={DAILY_GOAL_STEP_MIN}
                value={dailyGoalField.value}
                hasError={dailyGoal.fieldState.invalid}
                onChange={dailyGoalField.onChange}
                onBlur={dailyGoalField.onBlur}
              />
            </RowControl>
          }
        />
        <LanguageRow />
        <Row
          title={t('profile.timeZone')}
          subtitle={t('profile.timeZoneHint', { timeZone: timeZone.replaceAll('_', ' ') })}
          icon={Globe}
          tone="shortBreak"
        />
      </RowGroup>
    </>
  );
}
