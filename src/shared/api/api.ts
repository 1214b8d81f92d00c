import type { AxiosInstance, AxiosResponse } from 'axios';
import * as v from 'valibot';

import type { LocalDate } from '@/shared/time';

import { historyReceiptSchema } from './schemas';
import type { ApiSchemas as Schemas } from './types';

export interface TaggedStats {
  stats: Schemas['Stats'];
  etag: string | undefined;
}

/** One method per route. Pass a rejection to `toApiFailure` or `describeError`. */
export class Api {
  constructor(private readonly http: AxiosInstance) {}

  async requestCode(body: Schemas['CodeRequest']): Promise<void> {
    await this.http.post('/auth/code', body);
  }

  verifyCode(body: Schemas['CodeVerification']): Promise<Schemas['SignInResult']> {
    return getData(this.http.post('/auth/verify', body));
  }

  async signOut(): Promise<void> {
    await this.http.post('/auth/signout');
  }

  getProfile(): Promise<Schemas['User']> {
    return getData(this.http.get('/me'));
  }

  updateProfile(body: Schemas['ProfileUpdate']): Promise<Schemas['User']> {
    return getData(this.http.put('/me', body));
  }

  async deleteAccount(): Promise<void> {
    await this.http.delete('/me');
  }

  uploadAvatar(
    formData: FormData,
    onProgress?: (progress: number) => void,
  ): Promise<Schemas['User']> {
    return getData(
      this.http.post('/me/avatar', formData, {
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      }),
    );
  }

  deleteAvatar(): Promise<Schemas['User']> {
    return getData(this.http.delete('/me/avatar'));
  }

  /** Resolves with bytes, because decoding to text would drop the byte order mark. */
  exportSessions(): Promise<ArrayBuffer> {
    return getData(this.http.get('/me/export', { responseType: 'arraybuffer' }));
  }

  listPresets(): Promise<Schemas['PresetList']> {
    return getData(this.http.get('/presets'));
  }

  createPreset(body: Schemas['PresetCreation']): Promise<Schemas['Preset']> {
    return getData(this.http.post('/presets', body));
  }

  updatePreset({ id, ...fields }: Schemas['PresetCreation']): Promise<Schemas['Preset']> {
    return getData(this.http.put(`/presets/${id}`, fields));
  }

  async deletePreset(presetId: string): Promise<void> {
    await this.http.delete(`/presets/${presetId}`);
  }

  reorderPresets(ids: string[]): Promise<Schemas['PresetList']> {
    return getData(this.http.put('/presets', { ids }));
  }

  /** Rejects a 2xx without a receipt, so that a proxy's page never acknowledges a session. */
  async createSession(body: Schemas['SessionUpload']): Promise<Schemas['HistoryReceipt']> {
    return v.parse(historyReceiptSchema, await getData(this.http.post('/sessions', body)));
  }

  async deleteSession(sessionId: string): Promise<Schemas['HistoryReceipt']> {
    return v.parse(historyReceiptSchema, await getData(this.http.delete(`/sessions/${sessionId}`)));
  }

  listSessions(from: LocalDate, to: LocalDate): Promise<Schemas['SessionList']> {
    return getData(this.http.get('/sessions', { params: { from, to } }));
  }

  /** Resolves with null when `etag` still matches. */
  async getStats(period: Schemas['StatsPeriod'], etag?: string): Promise<TaggedStats | null> {
    const { status, data, headers } = await this.http.get<Schemas['Stats']>('/stats', {
      params: { period },
      headers: { 'If-None-Match': etag },
      validateStatus: (responseStatus) => responseStatus === 200 || responseStatus === 304,
    });
    return status === 304 ? null : { stats: data, etag: headers.etag as string | undefined };
  }

  async updatePresence(body: Schemas['PresenceUpdate']): Promise<void> {
    await this.http.put('/presence', body);
  }

  findUser(username: string): Promise<Schemas['UserSearchResult']> {
    return getData(this.http.get('/users', { params: { username } }));
  }

  listFriends(): Promise<Schemas['FriendLists']> {
    return getData(this.http.get('/friends'));
  }

  createFriendRequest(username: string): Promise<Schemas['FriendRequestResult']> {
    return getData(this.http.post('/friends/requests', { username }));
  }

  async applyFriendAction(friendshipId: string, action: Schemas['FriendAction']): Promise<void> {
    await this.http.post(`/friends/${friendshipId}/${action}`);
  }

  getLeaderboard(period: Schemas['LeaderboardPeriod']): Promise<Schemas['Leaderboard']> {
    return getData(this.http.get('/leaderboard', { params: { period } }));
  }

  listNotices(): Promise<Schemas['NoticeList']> {
    return getData(this.http.get('/notices'));
  }

  async markNoticesRead(ids: string[]): Promise<void> {
    await this.http.post('/notices/read', { ids });
  }

  async registerDevice(deviceToken: string): Promise<void> {
    await this.http.post('/devices', { token: deviceToken });
  }

  async unregisterDevice(deviceToken: string): Promise<void> {
    await this.http.delete(`/devices/${deviceToken}`);
  }
}

async function getData<Data>(request: Promise<AxiosResponse<Data>>): Promise<Data> {
  return (await request).data;
}
