export { SyncBanner } from './components/sync-banner';
