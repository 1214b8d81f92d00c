import type { PanelSection } from './action-row';
import type { DevState } from './dev-store';

const MINUTE_MS = 60_000;
const TEST_USERNAMES = ['defne', 'kerem', 'ece'];
const CLOCK_STEPS_MIN = [1, 5, 15, 25, 24 * 60];
// The last latency exceeds the 15-second request timeout.
const LATENCIES_SEC = [0, 2, 20];
const TRANSPORT_MODES = ['online', 'offline', 'refusal'] as const;
const PUSH_EVENT_TYPES = ['friend_requested', 'friend_accepted', 'friend_removed'] as const;

const NO_CONTROLS_SECTION: PanelSection = {
  title: 'Test logins and the clock',
  note:
    'Sign in as defne@example.com, with the code that "npm run dev" prints. ' +
    'For one-tap logins and the clock on a phone, choose the in-memory API.',
  actions: [],
};

function listControlSections(state: DevState): PanelSection[] {
  const advanceClock = (durationMin: number): Promise<void> =>
    state.setClockOffsetMs(state.clockOffsetMs + durationMin * MINUTE_MS);

  return [
    {
      title: 'Sign in as',
      actions: TEST_USERNAMES.map((username) => ({
        label: username,
        run: () => state.signIn(`${username}@example.com`),
      })),
    },
    {
      title: `Clock of the app and the server: +${state.clockOffsetMs / MINUTE_MS} min`,
      actions: [
        ...CLOCK_STEPS_MIN.map((durationMin) => ({
          label: durationMin < 60 ? `+${durationMin} min` : `+${durationMin / 60} h`,
          run: () => advanceClock(durationMin),
        })),
        { label: '+30 min while killed', run: () => state.restartApp(() => advanceClock(30)) },
        { label: 'Reset', run: () => state.setClockOffsetMs(0) },
      ],
    },
  ];
}

export function listSections(state: DevState): PanelSection[] {
  return [
    ...(state.environment.hasControls ? listControlSections(state) : [NO_CONTROLS_SECTION]),
    {
      title: 'Backend',
      actions: (['server', 'memory'] as const).map((backend) => ({
        label: backend === 'server' ? 'Go server' : 'In-memory API',
        isSelected: state.backend === backend,
        run: () => state.setBackend(backend),
      })),
    },
    { title: 'Kill the app', actions: [{ label: 'Reopen now', run: () => state.restartApp() }] },
    {
      title: 'Requests',
      actions: TRANSPORT_MODES.map((mode) => ({
        label: mode,
        isSelected: state.mode === mode,
        run: () => state.setMode(mode),
      })),
    },
    {
      title: 'Latency',
      actions: LATENCIES_SEC.map((latencySec) => ({
        label: `${latencySec} s`,
        isSelected: state.latencyMs === latencySec * 1000,
        run: () => state.setLatencyMs(latencySec * 1000),
      })),
    },
    {
      title: 'Emit a push event',
      actions: PUSH_EVENT_TYPES.map((type) => ({
        label: type,
        run: () => state.environment.emitPushEvent({ type }),
      })),
    },
  ];
}
