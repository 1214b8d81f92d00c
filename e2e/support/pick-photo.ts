import path from 'node:path';

import type { Page } from '@playwright/test';

import { REPOSITORY_ROOT } from './paths';
import { pressButton } from './press-button';

type PhotoFile = string | { name: string; mimeType: string; buffer: Buffer };

export const SAMPLE_PHOTO_PATH = path.join(REPOSITORY_ROOT, 'assets/icon.png');
export const NON_IMAGE_FILE = {
  name: 'notes.png',
  mimeType: 'image/png',
  buffer: Buffer.from('x'),
};

/** Presses the button named `buttonName` and answers the file chooser that it opens. */
export async function pickPhoto(page: Page, buttonName: string, file: PhotoFile): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(file);
}
