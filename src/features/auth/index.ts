export { AuthService, type AuthState } from './auth-service';
export * from './hooks';
