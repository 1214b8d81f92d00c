export { EditPresetScreen as default } from '@/features/presets';
