import { alerts } from './alerts';
import { auth } from './auth';
import { calendar } from './calendar';
import { common } from './common';
import { errors } from './errors';
import { friends } from './friends';
import { leaderboard } from './leaderboard';
import { notices } from './notices';
import { presets } from './presets';
import { profile } from './profile';
import { settings } from './settings';
import { statistics } from './statistics';
import { sync } from './sync';
import { timer } from './timer';
import { units } from './units';

export const namespaces = {
  alerts,
  auth,
  calendar,
  common,
  errors,
  friends,
  leaderboard,
  notices,
  presets,
  profile,
  settings,
  statistics,
  sync,
  timer,
  units,
};
