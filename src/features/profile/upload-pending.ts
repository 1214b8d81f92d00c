import { getPendingCommands, type Command, type Outbox } from '@/shared/outbox';

/** Makes one attempt to send the outbox, and resolves with the commands that are still pending. */
export async function uploadPending(outbox: Outbox): Promise<Command[]> {
  outbox.sendPending();
  await outbox.waitUntilIdle();
  return getPendingCommands(outbox.getEntries());
}

export function countSessionUploads(commands: Command[]): number {
  return commands.filter(({ type }) => type === 'createSession').length;
}
