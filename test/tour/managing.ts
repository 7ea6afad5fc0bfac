import { SAMPLE_PASSWORD } from '@duovink/dev/sample-data';
import { chooseFile, fill, radio, tab, tap } from '../support/screens';
import { TICKED } from '../support/story';

const HEADER =
  'dossiernummer;initialen;geboortedatum;medicijn;dosis;eenheid;toedieningsweg;risicovol\n';

/** A check a day, so that the overview has a week to show. */
async function liveThroughAWeek(system) {
  const [backend] = system.backends;
  const callAs = async (name) => {
    const { token } = await backend.call('signIn', {
      body: { email: `${name}@lindehof.example`, password: SAMPLE_PASSWORD },
    });
    return (endpoint, input = {}) => backend.call(endpoint, input, token);
  };
  const [sanne, fatima] = [await callAs('sanne'), await callAs('fatima')];
  const [model] = (await sanne('listHistory', { query: { status: 'approved' } })).items;
  for (const seconds of [64, 48, 95, 41, 57, 36]) {
    await system.advance(86_000);
    await fatima('setAvailability', { body: { availability: 'available' } });
    const { id } = await fatima(
      'accept',
      await sanne('sendRequest', { body: { ...model, plannedAt: new Date(system.clock.now()) } })
    );
    await system.advance(seconds);
    await fatima('approve', { id, body: TICKED });
    await sanne('recordAdministration', { id, body: { given: true } });
  }
}

export async function tourManaging({ system, t, signIn, stop }) {
  await liveThroughAWeek(system);
  const page = await signIn('marijke');
  const open = (...titles) => tap(page, ...titles.map((title) => new RegExp(`^${title}`)));
  const [back, close] = [t('common.back'), t('common.close')];

  await tab(page, t('tabs.Team')).click();
  await stop(page, 'team', t('team.orderHint'));
  await open('Fatima');
  await stop(page, 'team-member', t('team.moveUp'));
  await open(close);
  await radio(page, t('team.section.backup')).click();
  await stop(page, 'team-roster', t('team.gap'));
  await open(t('team.fillGap'));
  await stop(page, 'team-shift', t('team.starts'));
  await open(close);
  await radio(page, t('team.section.manage')).click();
  await stop(page, 'team-manage', t('oversight.group'));

  await open(t('oversight.overview'));
  await stop(page, 'overview', t('oversight.byDay'));
  await open(back, t('oversight.history'));
  await stop(page, 'team-history', t('result.given'));
  await open(t('oversight.person'));
  await stop(page, 'team-history-person', 'Daan Bakker');
  await open(close, back, t('oversight.log'));
  await stop(page, 'access-log', t('auditAction.request_approved'));

  await open(back, t('clients.title'));
  await stop(page, 'clients', t('request.lookAlike'));
  await open('G.v.D.');
  await stop(page, 'client', t('clients.prescriptions'));
  await open(t('clients.edit'));
  await stop(page, 'client-edit', t('clients.initials'));
  await open(close, 'Insuline glargine');
  await stop(page, 'prescription', t('clients.medicine'));
  await fill(page, { [t('clients.dose')]: '24' });
  await open(back);
  await stop(page, 'discard', t('common.discardTitle'));

  await open(t('common.discard'), back, back, t('import.title'));
  await stop(page, 'import', t('import.introTitle'));
  await chooseFile(
    page,
    `${HEADER}100745;M.B.;03/04/1944;Dalteparine;5.000;IE;sc;ja`,
    t('import.choose')
  );
  await stop(page, 'import-problems', t('import.refusedBody'));
  await chooseFile(
    page,
    `${HEADER}100745;M.B.;19-1-1944;Dalteparine;2500;IE;sc;ja`,
    t('import.choose')
  );
  await stop(page, 'import-preview', t('import.preview'));
}
