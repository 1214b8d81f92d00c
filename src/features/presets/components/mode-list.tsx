import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createPresetPlan, POMODORO_PLAN, type Plan } from '@/features/timer';
import { Row, RowGroup } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { useScreenQuery } from '@/shared/query';

import { usePresets, usePresetService } from '../hooks';
import { MAX_PRESET_COUNT } from '../preset-fields';
import { ModeOption } from './mode-option';

interface ModeListProps {
  currentPlan: Plan;
  onChoose(plan: Plan): void;
  onCreate(): void;
  onManage(): void;
}

/** The content of the mode sheet. The presets refresh while it is mounted. */
export function ModeList({
  currentPlan,
  onChoose,
  onCreate,
  onManage,
}: ModeListProps): ReactElement {
  const { t } = useLocalization();
  const presets = usePresets();
  useScreenQuery(usePresetService().query.options);

  return (
    <>
      <View role="radiogroup">
        <RowGroup>
          {[POMODORO_PLAN, ...presets.map(createPresetPlan)].map((plan) => (
            <ModeOption
              key={plan.preset?.id ?? 'pomodoro'}
              plan={plan}
              isSelected={plan.preset?.id === currentPlan.preset?.id}
              onPress={() => onChoose(plan)}
            />
          ))}
        </RowGroup>
      </View>
      <RowGroup>
        {presets.length < MAX_PRESET_COUNT && (
          <Row title={t('presets.newTitle')} icon={Plus} onPress={onCreate} />
        )}
        <Row title={t('presets.manage')} icon={ListOrdered} onPress={onManage} />
      </RowGroup>
    </>
  );
}
