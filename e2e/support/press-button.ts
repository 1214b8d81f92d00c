import type { Locator, Page } from '@playwright/test';

/** Presses the last button in `scope` named exactly `name`: with a sheet open, the one inside it. */
export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).last().click();
}
