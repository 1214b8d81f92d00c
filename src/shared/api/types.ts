import type { components } from './schema.gen';

export type ApiSchemas = components['schemas'];

export type DailyTotal = ApiSchemas['DailyTotal'];
export type ErrorCode = ApiSchemas['ErrorCode'];
export type FriendAction = ApiSchemas['FriendAction'];
export type FriendEntry = ApiSchemas['FriendEntry'];
export type FriendLists = ApiSchemas['FriendLists'];
export type HistoryReceipt = ApiSchemas['HistoryReceipt'];
export type LeaderboardEntry = ApiSchemas['LeaderboardEntry'];
export type LeaderboardPeriod = ApiSchemas['LeaderboardPeriod'];
export type Notice = ApiSchemas['Notice'];
export type NoticeList = ApiSchemas['NoticeList'];
export type Presence = ApiSchemas['Presence'];
export type PresenceUpdate = ApiSchemas['PresenceUpdate'];
export type Preset = ApiSchemas['PresetCreation'];
export type PresetFields = ApiSchemas['PresetFields'];
export type ProfileUpdate = ApiSchemas['ProfileUpdate'];
export type PublicUser = ApiSchemas['PublicUser'];
export type PushEvent = ApiSchemas['PushEvent'];
export type Session = ApiSchemas['Session'];
export type SessionSource = ApiSchemas['SessionSource'];
export type Stats = ApiSchemas['Stats'];
export type StatsPeriod = ApiSchemas['StatsPeriod'];
export type User = ApiSchemas['User'];
