import { MARK } from '@duovink/mobile/constants/mark';
import { COLORS } from '@duovink/mobile/constants/theme';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import wavefile from 'wavefile';

// Draws the icons from the mark and synthesises the sounds: npm run assets -w dev

const ASSETS = fileURLToPath(new URL('../mobile/assets', import.meta.url));
const SAMPLE_RATE = 16_000;

function markSvg(share: number, { ground = false, corner = 0, white = false } = {}): string {
  const side = MARK.size / share;
  const edge = (MARK.size - side) / 2;
  const ticks = MARK.ticks.map(
    ({ path, color }) => `<path d="${path}" stroke="${COLORS[white ? 'white' : color]}"/>`
  );
  const backdrop = `<linearGradient id="g" x2="1" y2="1"><stop stop-color="${COLORS.primary}"/><stop offset="0.8" stop-color="${COLORS['primary-deep']}"/></linearGradient>
    <rect x="${edge}" y="${edge}" width="${side}" height="${side}" rx="${corner}" fill="url(#g)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${edge} ${edge} ${side} ${side}">
    ${ground ? backdrop : ''}
    <g fill="none" stroke-width="${MARK.stroke}" stroke-linecap="round" stroke-linejoin="round">${ticks.join('')}</g></svg>\n`;
}

/** Bell-like notes, each as a pitch in hertz (0 for a rest) and a length in seconds. */
function chime(notes: [hertz: number, seconds: number][]): Uint8Array {
  const samples = notes.flatMap(([hertz, seconds]) =>
    Array.from({ length: seconds * SAMPLE_RATE }, (_, index) => {
      const time = index / SAMPLE_RATE;
      const loudness = Math.min(1, time / 0.005) * (1 - time / seconds);
      return Math.round(
        24_000 *
          loudness *
          (Math.sin(2 * Math.PI * hertz * time) + 0.3 * Math.sin(4 * Math.PI * hertz * time))
      );
    })
  );
  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '16', samples);
  return file.toBuffer();
}

const IMAGES: Record<string, [svg: string, pixels: number]> = {
  icon: [markSvg(0.64, { ground: true }), 1024],
  'adaptive-icon': [markSvg(0.5), 1024],
  splash: [markSvg(0.64), 512],
  notification: [markSvg(1, { white: true }), 96],
  favicon: [markSvg(0.8, { ground: true, corner: 16 }), 96],
};

const SOUNDS = {
  ring: chime([
    [988, 0.16],
    [1319, 0.16],
    [988, 0.16],
    [1319, 0.32],
    [0, 0.7],
  ]),
  approved: chime([
    [784, 0.12],
    [988, 0.12],
    [1568, 0.4],
  ]),
  attention: chime([
    [587, 0.2],
    [0, 0.05],
    [587, 0.3],
  ]),
};

await mkdir(`${ASSETS}/sounds`, { recursive: true });
await writeFile(`${ASSETS}/mark.svg`, markSvg(0.64, { ground: true, corner: 22 }));
for (const [name, [svg, pixels]] of Object.entries(IMAGES))
  await sharp(Buffer.from(svg)).resize(pixels).toFile(`${ASSETS}/${name}.png`);
await copyFile(`${ASSETS}/notification.png`, new URL('notification.png', import.meta.url));
for (const [name, bytes] of Object.entries(SOUNDS))
  await writeFile(`${ASSETS}/sounds/${name}.wav`, bytes);
