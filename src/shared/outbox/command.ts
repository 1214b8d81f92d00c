import * as v from 'valibot';

import {
  localDateSchema,
  presetSchema,
  publicUserSchema,
  sessionSchema,
  userSchema,
  type Api,
} from '@/shared/api';

export const commandSchema = v.variant('type', [
  // `deltaSec` is the command's effect on its date's total, given the sessions known at the time.
  v.object({ type: v.literal('createSession'), session: sessionSchema, deltaSec: v.number() }),
  v.object({
    type: v.literal('deleteSession'),
    sessionId: v.string(),
    localDate: localDateSchema,
    deltaSec: v.number(),
  }),
  v.object({
    type: v.literal('updateProfile'),
    changes: v.partial(
      v.pick(userSchema, ['username', 'displayName', 'dailyGoalMin', 'language', 'timeZone']),
    ),
  }),
  v.object({ type: v.literal('createPreset'), preset: presetSchema }),
  v.object({ type: v.literal('updatePreset'), preset: presetSchema }),
  v.object({ type: v.literal('deletePreset'), presetId: v.string() }),
  v.object({ type: v.literal('reorderPresets'), presetIds: v.array(v.string()) }),
  v.object({ type: v.literal('createFriendRequest'), user: publicUserSchema }),
  v.object({
    type: v.literal('applyFriendAction'),
    action: v.picklist(['accept', 'decline', 'cancel', 'remove', 'block', 'unblock']),
    friendshipId: v.string(),
    user: publicUserSchema,
  }),
  v.object({ type: v.literal('markNoticesRead'), noticeIds: v.array(v.string()) }),
]);

/** A write to the server. Each `type` is the name of the `Api` method that sends it. */
export type Command = v.InferOutput<typeof commandSchema>;
export type CommandOf<Type extends Command['type']> = Extract<Command, { type: Type }>;
export type ResponseOf<Type extends Command['type']> = Awaited<ReturnType<Api[Type]>>;

/** Commands with the same key are sent in order; the others do not wait for each other. */
export function getEntityKey(command: Command): string {
  switch (command.type) {
    case 'createSession':
      return `session/${command.session.id}`;
    case 'deleteSession':
      return `session/${command.sessionId}`;
    case 'updateProfile':
      return 'profile';
    // The preset list is one entity, because its order depends on every creation and deletion.
    case 'createPreset':
    case 'updatePreset':
    case 'deletePreset':
    case 'reorderPresets':
      return 'presets';
    case 'createFriendRequest':
    case 'applyFriendAction':
      return `friend/${command.user.id}`;
    case 'markNoticesRead':
      return 'notices';
  }
}

export function sendCommand(api: Api, command: Command): Promise<unknown> {
  switch (command.type) {
    case 'createSession':
      return api.createSession(command.session);
    case 'deleteSession':
      return api.deleteSession(command.sessionId);
    case 'updateProfile':
      return api.updateProfile(command.changes);
    case 'createPreset':
      return api.createPreset(command.preset);
    case 'updatePreset':
      return api.updatePreset(command.preset);
    case 'deletePreset':
      return api.deletePreset(command.presetId);
    case 'reorderPresets':
      return api.reorderPresets(command.presetIds);
    case 'createFriendRequest':
      return api.createFriendRequest(command.user.username);
    case 'applyFriendAction':
      return api.applyFriendAction(command.friendshipId, command.action);
    case 'markNoticesRead':
      return api.markNoticesRead(command.noticeIds);
  }
}
