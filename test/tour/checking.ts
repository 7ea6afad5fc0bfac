import { button, field, fill, radio, sees, tap } from '../support/screens';

export async function tourChecking({ system, camera, t, open, signIn, stop }) {
  await stop(await open(), 'sign-in', t('auth.tagline'));
  const [fatima, daan, ruben] = [
    await signIn('fatima'),
    await signIn('daan'),
    await signIn('ruben'),
  ];
  for (const page of [fatima, daan]) await sees(page, t('home.reachable'));
  await stop(ruben, 'home-backup', t('home.reachable'));
  const sanne = await signIn('sanne');
  await stop(sanne, 'home', t('home.colleagues', { count: 2 }));

  await tap(sanne, t('home.newCheck'));
  await stop(sanne, 'new-client', t('request.lookAlike'));
  await tap(sanne, /A\.J\./);
  await stop(sanne, 'new-medicine', t('scan.action'));
  await camera.show('(01)08712345678906(17)280900(10)RT4K72');
  await tap(sanne, t('scan.action'));
  await fill(sanne, { [t('request.dose')]: '8' });
  await stop(sanne, 'new-dose', t('request.send'));
  await tap(sanne, t('request.send'));
  await tap(fatima, t('offer.decline'));
  await stop(daan, 'incoming', t('offer.accept'));
  await system.untilOffersConfirmed();
  await system.advance(23);
  await stop(sanne, 'waiting', '2:37');
  await tap(daan, t('offer.accept'));
  await sees(daan, t('check.title'));
  for (const box of (await daan.getByRole('checkbox').all()).reverse()) await box.click();
  await daan
    .getByText('Insuline aspart')
    .filter({ visible: true })
    .first()
    .scrollIntoViewIfNeeded();
  await stop(daan, 'check', t('check.approve'));
  await tap(daan, t('check.approve'));
  await stop(sanne, 'approved', t('recordSync.stored'));
  await stop(daan, 'approved-checker', t('recordSync.stored'));
  await tap(sanne, t('result.notGiven'));
  await stop(sanne, 'not-given', t('result.refused'));
  await tap(sanne, t('common.back'));
  await stop(sanne, 'home-reminder', t('home.unrecorded'));

  await tap(sanne, t('home.newCheck'), /A\.J\./, /Insuline aspart/);
  await fill(sanne, { [t('request.dose')]: '80' });
  await stop(sanne, 'new-warnings', t('warning.dose_tenfold_high'));
  await tap(sanne, t('photos.add'));
  await stop(sanne, 'camera', t('photos.take'));
  await tap(sanne, t('photos.take'));
  await sees(sanne, t('photos.uploaded'));
  await field(sanne, t('request.note')).scrollIntoViewIfNeeded();
  await stop(sanne, 'new-evidence', t('photos.uploaded'));
  await tap(sanne, t('request.send'));
  await tap(fatima, t('offer.accept'), t('photos.numbered', { n: 1 }));
  await stop(fatima, 'photo', t('photos.numbered', { n: 1 }));
  await tap(fatima, t('common.close'));
  await fatima
    .getByRole('alert')
    .first()
    .evaluate((first) => first.scrollIntoView({ block: 'end' }));
  await stop(fatima, 'check-warnings', t('warning.too_soon'));
  await tap(fatima, t('check.reject'));
  await radio(fatima, t('rejectReason.other')).click();
  await stop(fatima, 'check-reject', t('check.unclearPhoto'));
  await radio(fatima, t('rejectReason.wrong_dose')).click();
  await tap(fatima, t('check.confirmReject'));
  await stop(sanne, 'rejected', t('recordSync.stored'));

  await tap(sanne, t('common.back'), t('home.newCheck'), /H\.Ö\./, /Methotrexaat/);
  await fill(sanne, { [t('request.dose')]: '12,5' });
  await tap(sanne, t('request.send'));
  await button(fatima, t('offer.accept')).hover();
  await fatima.keyboard.press('Escape');
  await tap(fatima, t('common.done'));
  await stop(fatima, 'home-banner', t('offer.title'));
  await tap(fatima, new RegExp(t('offer.title')), t('offer.decline'));
  await tap(daan, t('offer.decline'));
  await stop(sanne, 'waiting-escalated', t('waiting.phone'));
  await system.advance(180);
  await stop(ruben, 'offer-lost', t('offer.lost.expired'));
  await stop(sanne, 'expired', t('result.expired'));
  await tap(sanne, t('common.back'));

  await system.advance(30 * 60);
  await tap(sanne, new RegExp(t('status.approved')));
  await sees(sanne, t('result.checkedAgo', { age: t('time.minutesAgo', { n: 33 }) }));
  await tap(sanne, t('result.given'));
  await radio(sanne, t('result.timeOption.custom')).click();
  await stop(sanne, 'given-time', t('result.whenGiven'));
  await tap(sanne, t('common.back'));
  return sanne;
}
