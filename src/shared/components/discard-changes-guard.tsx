import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';

import { useLocalization } from '@/shared/i18n';

import { ConfirmSheet } from './confirm-sheet';

interface DiscardChangesGuardProps {
  /**
   * Pass false once the form is saved, such as `isDirty && !isSubmitSuccessful`. A navigation that
   * was blocked just before that render then proceeds without a question.
   */
  hasChanges: boolean;
}

/** Asks before the back button, a swipe or Android's back leaves a screen with unsaved input. */
export function DiscardChangesGuard({ hasChanges }: DiscardChangesGuardProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (blockedAction && !hasChanges) navigation.dispatch(blockedAction);
  }, [blockedAction, hasChanges, navigation]);

  // Runs after the sheet is gone, because iOS cannot pop a screen that presents a modal.
  function leaveIfConfirmed(): void {
    if (!blockedAction || !isConfirmed) return;
    setBlockedAction(null);
    setIsConfirmed(false);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null && hasChanges && !isConfirmed}
      title={t('common.discardChangesTitle')}
      message={t('common.discardChangesMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => setIsConfirmed(true)}
      onCancel={() => setBlockedAction(null)}
      onClosed={leaveIfConfirmed}
    />
  );
}
