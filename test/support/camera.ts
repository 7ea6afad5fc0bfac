import bwip from 'bwip-js';
import { mkdtempSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 480];

/** A video file that Chromium takes for its camera. It is read anew each time the camera opens. */
export function fakeCamera() {
  const folder = mkdtempSync(`${tmpdir()}/duovink-camera-`);
  const file = `${folder}/view.y4m`;
  return {
    flags: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    async show(text, bcid = 'gs1datamatrix') {
      const code = await bwip.toBuffer({
        bcid,
        text,
        scale: 4,
        padding: 10,
        backgroundcolor: 'FFFFFF',
      });
      const grey = await sharp(code)
        .resize(WIDTH, HEIGHT, { fit: 'contain', withoutEnlargement: true, background: 'white' })
        .flatten()
        .greyscale()
        .raw()
        .toBuffer();
      const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
      await writeFile(file, [
        `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
        grey,
        noColour,
      ]);
    },
    remove: () => rmSync(folder, { recursive: true }),
  };
}
