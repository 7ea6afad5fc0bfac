import { SAMPLE_CLIENTS, SAMPLE_PASSWORD } from '@duovink/dev/sample-data';
import { seed } from '@duovink/dev/seed';
import { translatorFor } from '@duovink/mobile/locales';
import { expect } from '@playwright/test';
import { fill, sees, tap } from '../support/screens';
import { tourAccount } from './account';
import { tourChecking } from './checking';
import { tourManaging } from './managing';

/** Walks through every screen with the sample team, and calls `look(page, name)` at each. */
export async function tour({ system, record, camera, visit }, language, look, options = {}) {
  await Promise.all(SAMPLE_CLIENTS.map(record.addPatient));
  await seed(system.context());
  const t = translatorFor(language);
  const open = () => visit(system.urls[0], { locale: language, ...options });

  const guide = {
    system,
    camera,
    t,
    open,
    async signIn(name) {
      const page = await open();
      await fill(page, {
        [t('auth.email')]: `${name}@lindehof.example`,
        [t('auth.password')]: SAMPLE_PASSWORD,
      });
      await tap(page, t('auth.signIn'));
      return page;
    },
    async stop(page, name, landmark) {
      await sees(page, landmark);
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await look(page, name);
    },
  };
  await tourAccount(guide, await tourChecking(guide));
  await tourManaging(guide);
}
