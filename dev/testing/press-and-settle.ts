import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Longer than a sheet takes to close. */
const SETTLE_MS = 400;

/** Presses the last control named `name`: with a sheet open, the one inside it. */
export async function pressAndSettle(name: string | RegExp, role = 'button'): Promise<void> {
  const control = screen.getAllByRole(role, { name }).at(-1);
  if (control) fireEvent.press(control);
  await advanceTime(SETTLE_MS);
}
