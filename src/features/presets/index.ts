export { ModeSwitcher } from './components/mode-switcher';
export { EditPresetScreen, NewPresetScreen } from './components/preset-form-screens';
export { PresetListScreen } from './components/preset-list-screen';
export { RunSummarySheet } from './components/run-summary-sheet';
export { PresetsContext, useSelectedPlan } from './hooks';
export { PresetService } from './preset-service';
