import { useStore } from 'zustand';

import type { User } from '@/shared/api';
import { createRequiredContext } from '@/shared/create-required-context';

import type { ProfileService } from './profile-service';

export const [ProfileContext, useProfileService] =
  createRequiredContext<ProfileService>('ProfileContext');

/** The profile with pending edits applied. Only screens behind `ProfileGate` may call it. */
export function useProfile(): User {
  const profile = useStore(useProfileService().store, (state) => state.profile);
  if (!profile) throw new Error('useProfile is called before the profile is set up');
  return profile;
}
