export { EditProfileScreen } from './components/edit-profile-screen';
export { ProfileGate } from './components/profile-gate';
export { ProfileScreen } from './components/profile-screen';
export * from './hooks';
export { ProfileService } from './profile-service';
