export { TabsLayout as default } from '@/runtime/tabs-layout';
