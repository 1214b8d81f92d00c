export { getLiveStatus, type LiveStatus } from './live-status';
export { startPresence } from './start-presence';
