export { PresetListScreen as default } from '@/features/presets';
