import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Unlike `pressAndSettle`, it does not move the clock, so the timer's digits stay exact. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

/** Replaces the text of the input labeled `label`. */
export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}
