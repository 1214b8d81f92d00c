export { SettingsScreen } from './components/settings-screen';
export * from './hooks';
export { DEFAULT_SETTINGS, SettingsService, type Settings } from './settings-service';
