export { createMemoryApi, MEMORY_API_URL, type MemoryApi } from './memory-api';
export { buildSession, type SessionFields, type SessionUpload } from './session-builder';
export type { TestUser } from './setup-helpers';
