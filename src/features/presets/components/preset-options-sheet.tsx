import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import type { Preset } from '@/shared/api';
import { ConfirmSheet, Row, RowGroup, Sheet } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import { usePresetService } from '../hooks';
import { openPresetForm, useMoveActions } from '../preset-actions';

type Step = 'options' | 'closing' | 'openingForm' | 'openingConfirmation' | 'confirmation';

interface PresetOptionsSheetProps {
  preset: Preset;
  /** Called once the last sheet is gone, so that the parent can unmount this component. */
  onClosed(): void;
}

export function PresetOptionsSheet({ preset, onClosed }: PresetOptionsSheetProps): ReactElement {
  const { t } = useLocalization();
  const presetService = usePresetService();
  const moveActions = useMoveActions(preset.id);
  const [step, setStep] = useState<Step>('options');

  function continueAfterOptions(): void {
    if (step === 'openingForm') openPresetForm(preset.id);
    if (step === 'openingConfirmation') setStep('confirmation');
    else onClosed();
  }

  return (
    <>
      <Sheet
        isOpen={step === 'options'}
        title={preset.name}
        onClose={() => setStep('closing')}
        onClosed={continueAfterOptions}
      >
        <RowGroup>
          <Row title={t('common.edit')} icon={Pencil} onPress={() => setStep('openingForm')} />
          {moveActions.map(({ name, label, icon, movePreset }) => (
            <Row
              key={name}
              title={label}
              icon={icon}
              hasChevron={false}
              onPress={() => {
                movePreset();
                setStep('closing');
              }}
            />
          ))}
          <Row
            isDestructive
            title={t('common.delete')}
            icon={Trash}
            onPress={() => setStep('openingConfirmation')}
          />
        </RowGroup>
      </Sheet>
      <ConfirmSheet
        isOpen={step === 'confirmation'}
        title={t('presets.deleteTitle', { name: preset.name })}
        message={t('presets.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          presetService.deletePreset(preset.id);
          setStep('closing');
        }}
        onCancel={() => setStep('closing')}
        onClosed={onClosed}
      />
    </>
  );
}
