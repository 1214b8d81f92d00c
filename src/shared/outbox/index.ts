export type { Command, CommandOf } from './command';
export { getPendingCommands, type OutboxEntry } from './entry';
export { Outbox, type Acknowledgement, type OutboxState } from './outbox';
