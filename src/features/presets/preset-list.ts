import type { Preset } from '@/shared/api';
import type { Command } from '@/shared/outbox';

export interface ListedPreset extends Preset {
  /** Its creation or an edit is still in the outbox. */
  isPending: boolean;
}

/** The list after `command`. Applying a command that the list already includes changes nothing. */
export function applyCommand(presets: Preset[], command: Command): Preset[] {
  switch (command.type) {
    case 'createPreset':
      return presets.some(({ id }) => id === command.preset.id)
        ? presets
        : [...presets, command.preset];
    case 'updatePreset':
      return presets.map((preset) => (preset.id === command.preset.id ? command.preset : preset));
    case 'deletePreset':
      return presets.filter(({ id }) => id !== command.presetId);
    case 'reorderPresets':
      // Presets that another device has added since the reorder go last, as on the server.
      return [
        ...command.presetIds.flatMap((presetId) => presets.filter(({ id }) => id === presetId)),
        ...presets.filter(({ id }) => !command.presetIds.includes(id)),
      ];
    default:
      return presets;
  }
}

export function listPresets(serverPresets: Preset[], pendingCommands: Command[]): ListedPreset[] {
  const pendingIds = pendingCommands.flatMap((command) =>
    'preset' in command ? command.preset.id : [],
  );
  return pendingCommands
    .reduce(applyCommand, serverPresets)
    .map((preset) => ({ ...preset, isPending: pendingIds.includes(preset.id) }));
}
