export { AuthService, type AuthState } from './auth-service';
export { CodeScreen } from './components/code-screen';
export { SignInScreen } from './components/sign-in-screen';
export * from './hooks';
