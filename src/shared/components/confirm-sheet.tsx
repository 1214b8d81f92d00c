import type { LucideIcon } from 'lucide-react-native';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/shared/i18n';
import { spacing, type Tone } from '@/shared/theme';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  isOpen: boolean;
  /** The question, naming what goes: "Delete Thesis?" */
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** While true, the sheet can be neither confirmed again nor closed. */
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
  onClosed?(): void;
  /** Shown above the buttons, such as a `Banner` with the error of a failed attempt. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon = Trash,
  tone = 'error',
  isLoading = false,
  onConfirm,
  onCancel,
  onClosed,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useLocalization();

  function requestClose(): void {
    if (!isLoading) onCancel();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={requestClose} onClosed={onClosed}>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {children}
      <Button
        label={confirmLabel}
        icon={icon}
        tone={tone}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        isDisabled={isLoading}
        onPress={onCancel}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
