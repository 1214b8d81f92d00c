import { QueryObserver } from '@tanstack/react-query';
import * as v from 'valibot';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import type { SettingsService } from '@/features/settings';
import type { AccountScope } from '@/shared/account';
import type { Unsubscribe } from '@/shared/adapters';
import { toApiFailure, userSchema, type ProfileUpdate, type User } from '@/shared/api';
import { getPendingCommands } from '@/shared/outbox';
import { createStoredQuery, REFRESH_INTERVAL_MS, type StoredQuery } from '@/shared/query';

export interface ProfileState {
  /** With pending edits applied. Null before profile setup; undefined until first loaded. */
  profile: User | null | undefined;
}

/** The signed-in user's profile: the server's copy, with the outbox's edits on top. */
export class ProfileService {
  readonly store;
  readonly query: StoredQuery<User | null>;

  constructor(
    private readonly scope: AccountScope,
    private readonly settings: SettingsService,
  ) {
    this.query = createStoredQuery(scope, {
      queryKey: ['profile'],
      format: { version: 1, schema: v.nullable(userSchema) },
      fetchData: () =>
        scope.api.getProfile().catch((error: unknown) => {
          if (toApiFailure(error).code === 'profile_required') return null;
          throw error;
        }),
    });
    this.store = createStore<ProfileState>(() => ({ profile: undefined }));
  }

  start(): Unsubscribe {
    const { outbox, queryClient, today, adapters } = this.scope;
    const observer = new QueryObserver(queryClient, {
      ...this.query.options,
      refetchInterval: (query) => (query.state.error ? REFRESH_INTERVAL_MS : false),
    });
    const subscriptions = [
      observer.subscribe(() => this.deriveProfile()),
      outbox.store.subscribe(() => this.deriveProfile()),
      outbox.onAcknowledged(['updateProfile'], ({ response }) => this.query.setData(response)),
      today.subscribe(() => this.followDeviceTimeZone()),
      adapters.lifecycle.subscribe((isForeground) => {
        if (isForeground) this.followDeviceTimeZone();
      }),
    ];
    this.deriveProfile();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** First setup. It is a direct call, because the username must be free. */
  async createProfile(fields: Required<Omit<ProfileUpdate, 'timeZone'>>): Promise<void> {
    const timeZone = this.scope.adapters.locale.getTimeZone();
    this.query.setData(await this.scope.api.updateProfile({ ...fields, timeZone }));
  }

  /** Queues the fields that differ from the profile. Returns the entry's id, or null if none do. */
  updateProfile(fields: ProfileUpdate): string | null {
    const { profile } = this.store.getState();
    const changedFields = Object.entries(fields).filter(
      ([name, value]) => profile?.[name as keyof ProfileUpdate] !== value,
    );
    if (!profile || changedFields.length === 0) return null;
    const changes = Object.fromEntries(changedFields);
    return this.scope.outbox.enqueue({ type: 'updateProfile', changes });
  }

  private deriveProfile(): void {
    const previous = this.store.getState().profile;
    let profile = this.query.getData();
    for (const command of getPendingCommands(this.scope.outbox.getEntries())) {
      if (profile && command.type === 'updateProfile') profile = { ...profile, ...command.changes };
    }
    if (shallow(profile, previous)) return;
    this.store.setState({ profile });
    if (profile) this.settings.update({ language: profile.language });
    if (!previous) this.followDeviceTimeZone();
  }

  private followDeviceTimeZone(): void {
    const timeZone = this.scope.adapters.locale.getTimeZone();
    const wasRefused = this.scope.outbox
      .getEntries()
      .some(
        ({ command, refusal }) =>
          refusal && command.type === 'updateProfile' && command.changes.timeZone === timeZone,
      );
    if (!wasRefused) this.updateProfile({ timeZone });
  }
}
