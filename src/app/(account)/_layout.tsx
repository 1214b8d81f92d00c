export { AccountLayout as default } from '@/runtime/account-layout';
