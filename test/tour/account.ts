import { tab, tap } from '../support/screens';

export async function tourAccount({ system, t, open, signIn, stop }, sanne) {
  await tab(sanne, t('tabs.History')).click();
  await stop(sanne, 'history', /Methotrexaat/);
  await tab(sanne, t('tabs.Home')).click();
  await tap(sanne, t('settings.title'), t('settings.test'));
  await stop(sanne, 'settings', t('settings.testArrived'));
  await tap(sanne, t('account.changePassword'));
  await stop(sanne, 'settings-password', t('account.currentPassword'));

  const visitor = await open();
  await tap(visitor, t('account.forgot'));
  await stop(visitor, 'forgot', t('account.sendCode'));
  await tap(visitor, t('account.toSignIn'), t('account.haveCode'));
  await stop(visitor, 'code', t('account.enterCode'));

  const [{ id }] = await system.database.sql("select id from users where email like 'daan@%'");
  await system.createTeam('Thuiszorg Noord', id);
  await stop(await signIn('daan'), 'team-select', t('auth.chooseTeam'));
}
