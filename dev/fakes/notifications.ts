import { createEmitter } from '@/shared/emitter';
import type {
  AlertResponse,
  LocalAlert,
  NotificationLabels,
  NotificationPermission,
  NotificationScheduler,
} from '@/shared/adapters/types';

/** What the operating system keeps while the app is closed. */
export interface NotificationSystemState {
  permission: NotificationPermission;
  /** What the user answers when the system prompts for permission. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  settingsOpenCount: number;
  labels: NotificationLabels | null;
  alerts: LocalAlert[];
}

export interface FakeNotifications extends NotificationScheduler {
  readonly state: NotificationSystemState;
  setPermission(permission: NotificationPermission): void;
  setPromptAnswer(answer: 'granted' | 'denied'): void;
  /** The alerts that have not fired yet. */
  getScheduled(): LocalAlert[];
  /** Taps an alert. With no listener yet, it is the response that launches the app. */
  emitResponse(response: AlertResponse): void;
}

export function createFakeNotifications(
  getTimeMs: () => number,
  initialState: Partial<NotificationSystemState> = {},
): FakeNotifications {
  const state: NotificationSystemState = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    settingsOpenCount: 0,
    labels: null,
    alerts: [],
    ...initialState,
  };
  const responses = createEmitter<AlertResponse>();
  let listenerCount = 0;
  let launchResponse: AlertResponse | null = null;

  function getScheduled(): LocalAlert[] {
    state.alerts = state.alerts.filter(
      ({ trigger }) => trigger.type === 'daily' || trigger.timeMs > getTimeMs(),
    );
    return [...state.alerts];
  }

  return {
    state,
    getScheduled,
    setPermission(permission) {
      state.permission = permission;
    },
    setPromptAnswer(answer) {
      state.promptAnswer = answer;
    },
    emitResponse(response) {
      if (listenerCount === 0) launchResponse = response;
      responses.emit(response);
    },
    async configure(labels) {
      state.labels = labels;
    },
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') {
        state.promptCount += 1;
        state.permission = state.promptAnswer;
      }
      return state.permission;
    },
    listScheduled: async () => getScheduled(),
    async schedule(alert) {
      state.alerts = [...state.alerts.filter(({ id }) => id !== alert.id), alert];
    },
    async cancel(alertId) {
      state.alerts = state.alerts.filter(({ id }) => id !== alertId);
    },
    onResponse(listener) {
      const unsubscribe = responses.subscribe(listener);
      listenerCount += 1;
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => {
        listenerCount -= 1;
        unsubscribe();
      };
    },
    async openSystemSettings() {
      state.settingsOpenCount += 1;
    },
  };
}
