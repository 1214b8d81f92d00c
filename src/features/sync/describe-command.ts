import type { Localization } from '@/shared/i18n';
import type { Command } from '@/shared/outbox';

/** Names a queued write in the user's words. */
export function describeCommand(
  command: Command,
  { t, formatDate, formatDuration }: Localization,
): string {
  switch (command.type) {
    case 'createSession':
      return t('sync.createSession', {
        duration: formatDuration(command.session.focusSec),
        date: formatDate(command.session.localDate, 'full'),
      });
    case 'deleteSession':
      return t('sync.deleteSession', { date: formatDate(command.localDate, 'full') });
    case 'createPreset':
    case 'updatePreset':
      return t('sync.savePreset', { name: command.preset.name });
    case 'createFriendRequest':
    case 'applyFriendAction':
      return t(`sync.${command.type}`, { name: command.user.displayName });
    default:
      return t(`sync.${command.type}`);
  }
}
