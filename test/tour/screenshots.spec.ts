import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { test } from '../support/browser-test';
import { tour } from './tour';

const FOR_THE_README = ['home', 'waiting', 'incoming', 'check-warnings', 'approved'];

for (const language of ['en', 'nl']) {
  test(`screenshots in ${language}`, async ({ system, record, camera, visit }) => {
    test.slow();
    await mkdir('../docs/screenshots', { recursive: true });
    async function photograph(page, name) {
      // Lets a sheet or the camera settle.
      await page.waitForTimeout(400);
      const picture = await page.screenshot({ path: `screenshots/${language}/${name}.png` });
      if (language === 'en' && FOR_THE_README.includes(name))
        await sharp(picture).png({ palette: true }).toFile(`../docs/screenshots/${name}.png`);
    }
    await tour({ system, record, camera, visit }, language, photograph, { deviceScaleFactor: 2 });
  });
}
