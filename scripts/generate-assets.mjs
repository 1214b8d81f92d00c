// Renders the icons in assets/ from assets/logo.svg and synthesizes assets/chime.wav.
// Usage: node scripts/generate-assets.mjs. It runs CHROMIUM_PATH, or else `chromium` from PATH.
import { Buffer } from 'node:buffer';
import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

const ASSETS_URL = new URL('../assets/', import.meta.url);
const WHITE_FILTER = 'brightness(0) invert(1)';

// `logoScale` is the logo's share of the width. Android masks an adaptive icon to a circle of 61%
// of the width, and the splash icon to one of 67%, and the logo's diagonal must fit inside.
const ICONS = [
  { fileName: 'icon.png', size: 1024, logoScale: 0.68, background: '#FFF4EE' },
  { fileName: 'adaptive-icon.png', size: 1024, logoScale: 0.47 },
  { fileName: 'monochrome-icon.png', size: 1024, logoScale: 0.47, filter: WHITE_FILTER },
  { fileName: 'splash-icon.png', size: 1024, logoScale: 0.52 },
  { fileName: 'notification-icon.png', size: 96, logoScale: 0.92, filter: WHITE_FILTER },
  { fileName: 'favicon.png', size: 48, logoScale: 1 },
];

const SAMPLE_RATE_HZ = 22_050;
const CHIME_DURATION_SEC = 1.4;
const ATTACK_SEC = 0.006;
const FADE_OUT_SEC = 0.25;
// G5, then C6: a rising fourth.
const NOTES = [
  { frequencyHz: 783.99, startSec: 0 },
  { frequencyHz: 1046.5, startSec: 0.18 },
];
// Higher partials decay faster, as on a struck bar.
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 0.38, decayPerSec: 3.6 },
  { frequencyRatio: 2, amplitude: 0.09, decayPerSec: 7 },
  { frequencyRatio: 4, amplitude: 0.03, decayPerSec: 16 },
];

async function renderIcons() {
  const logo = await readFile(new URL('logo.svg', ASSETS_URL), 'utf8');
  const browser = await chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  });
  try {
    const page = await browser.newPage();
    for (const { fileName, size, logoScale, background, filter = 'none' } of ICONS) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`
        <style>
          body { margin: 0; height: 100vh; display: grid; place-items: center; }
          body { background: ${background ?? 'transparent'}; }
          svg { width: ${size * logoScale}px; filter: ${filter}; }
        </style>
        ${logo}`);
      const image = await page.screenshot({ omitBackground: background === undefined });
      await writeFile(new URL(fileName, ASSETS_URL), image);
    }
  } finally {
    await browser.close();
  }
}

/** Returns the chime's amplitude at `timeSec`, between -1 and 1. */
function computeSample(timeSec) {
  let sample = 0;
  for (const { frequencyHz, startSec } of NOTES) {
    const elapsedSec = Math.max(0, timeSec - startSec);
    const attackGain = Math.min(1, elapsedSec / ATTACK_SEC);
    for (const { frequencyRatio, amplitude, decayPerSec } of PARTIALS) {
      const gain = amplitude * attackGain * Math.exp(-decayPerSec * elapsedSec);
      sample += gain * Math.sin(2 * Math.PI * frequencyHz * frequencyRatio * elapsedSec);
    }
  }
  return sample * Math.min(1, (CHIME_DURATION_SEC - timeSec) / FADE_OUT_SEC);
}

/** Encodes `samples` as a mono, 16-bit PCM WAV file. */
function encodeWav(samples) {
  const headerSize = 44;
  const dataSize = samples.length * 2;
  const wav = Buffer.alloc(headerSize + dataSize);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * 32_767), headerSize + index * 2);
  });
  return wav;
}

async function synthesizeChime() {
  const sampleCount = Math.round(CHIME_DURATION_SEC * SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, index) =>
    computeSample(index / SAMPLE_RATE_HZ),
  );
  await writeFile(new URL('chime.wav', ASSETS_URL), encodeWav(samples));
}

await renderIcons();
await synthesizeChime();
