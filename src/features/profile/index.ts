export * from './hooks';
export { ProfileService } from './profile-service';
