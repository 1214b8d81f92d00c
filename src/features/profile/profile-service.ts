import { QueryObserver } from '@tanstack/react-query';
import * as v from 'valibot';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import type { SettingsService } from '@/features/settings';
import type { AccountScope } from '@/shared/account';
import type { PickedImage, Unsubscribe } from '@/shared/adapters';
import { toApiFailure, userSchema, type ProfileUpdate, type User } from '@/shared/api';
import type { Language } from '@/shared/i18n';
import { getPendingCommands, type OutboxEntry } from '@/shared/outbox';
import { createStoredQuery, getRetryInterval, type StoredQuery } from '@/shared/query';

import type { ProfileFields } from './profile-schema';

interface ProfileState {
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
      refetchInterval: getRetryInterval,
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
  async createProfile(fields: ProfileFields): Promise<void> {
    const { adapters, api, queryClient } = this.scope;
    const { language } = this.settings.store.getState();
    const timeZone = adapters.locale.getTimeZone();
    this.query.setData(await api.updateProfile({ ...fields, language, timeZone }));
    // Reads made before setup can have been refused with `profile_required`.
    void queryClient.invalidateQueries();
  }

  /**
   * Queues `fields` and waits for one attempt to send them. Resolves with their entry unless the
   * server accepted it. A refused entry is discarded, so the caller must show its refusal.
   */
  async saveProfile(fields: ProfileUpdate): Promise<OutboxEntry | undefined> {
    const { outbox } = this.scope;
    const entryId = this.updateProfile(fields);
    if (entryId === null) return undefined;
    const entry = await outbox.waitForAttempt(entryId);
    if (entry?.refusal) outbox.discard(entryId);
    return entry;
  }

  /** Applies at once, before setup too. */
  setLanguage(language: Language): void {
    this.settings.update({ language });
    this.updateProfile({ language });
  }

  /** `onProgress` receives the fraction of the body that is sent, from 0 to 1. */
  async uploadAvatar(image: PickedImage, onProgress?: (progress: number) => void): Promise<void> {
    this.storeAvatarUrl(await this.scope.api.uploadAvatar(image.formData, onProgress));
  }

  async deleteAvatar(): Promise<void> {
    this.storeAvatarUrl(await this.scope.api.deleteAvatar());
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

  /** Ignores the response's other fields, which can predate an edit acknowledged meanwhile. */
  private storeAvatarUrl(response: User): void {
    this.query.setData({ ...(this.query.getData() ?? response), avatarUrl: response.avatarUrl });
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
