import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { Preset, PresetFields } from '@/shared/api';
import {
  Button,
  DiscardChangesGuard,
  FieldError,
  navigateBack,
  RowGroup,
  Screen,
  TextField,
} from '@/shared/components';
import { useLocalization, type MessageKey } from '@/shared/i18n';

import { usePresetService } from '../hooks';
import { DEFAULT_FIELDS, presetFieldsSchema } from '../preset-fields';
import { NumberFieldRow } from './number-field-row';
import { RunPreview } from './run-preview';

interface PresetFormProps {
  /** The preset to edit. Without it, the form creates one. */
  preset?: Preset;
  onSaved?(presetId: string): void;
}

export function PresetForm({ preset, onSaved }: PresetFormProps): ReactElement {
  const { t } = useLocalization();
  const presetService = usePresetService();
  const [isSaved, setIsSaved] = useState(false);
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isDirty, isSubmitting },
  } = useForm<PresetFields>({
    resolver: valibotResolver(presetFieldsSchema),
    defaultValues: preset ?? DEFAULT_FIELDS,
    mode: 'onTouched',
  });

  function saveFields(fields: PresetFields): void {
    const presetId = presetService.savePreset(fields, preset?.id);
    if (presetId === null) {
      setError('root', { type: 'limit' });
      return;
    }
    setIsSaved(true);
    onSaved?.(presetId);
    navigateBack();
  }

  return (
    <Screen
      hasBackButton
      title={t(preset ? 'presets.editTitle' : 'presets.newTitle')}
      footer={
        <>
          {errors.root && <FieldError message={t('errors.preset_limit')} />}
          <Button
            label={t('common.save')}
            isDisabled={isSubmitting || isSaved}
            onPress={handleSubmit(saveFields)}
          />
        </>
      }
    >
      <Controller
        name="name"
        control={control}
        render={({ field, fieldState: { error } }) => (
          <TextField
            ref={field.ref}
            label={t('presets.name')}
            placeholder={t('presets.namePlaceholder')}
            value={field.value}
            error={error && t(error.message as MessageKey)}
            returnKeyType="done"
            onChangeText={field.onChange}
          />
        )}
      />
      <RowGroup>
        <NumberFieldRow name="workMin" control={control} />
        <NumberFieldRow name="breakMin" control={control} />
        <NumberFieldRow name="longBreakMin" control={control} />
        <NumberFieldRow name="longEvery" control={control} />
        <NumberFieldRow name="rounds" control={control} />
      </RowGroup>
      <RunPreview control={control} />
      <DiscardChangesGuard hasChanges={isDirty && !isSaved} />
    </Screen>
  );
}
