export { RootLayout as default } from '@/runtime/root-layout';
