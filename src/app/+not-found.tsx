export { NotFoundRedirect as default } from '@/runtime/not-found-redirect';
