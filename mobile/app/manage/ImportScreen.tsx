import { LIMITS, type ImportReport } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { ImportPreview } from '../../components/clients/ImportPreview';
import { DownloadButton } from '../../components/DownloadButton';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { Failure } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAction, useChange } from '../../hooks/useServerData';
import { useStores, useTeam } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import type { NamedFile } from '../../services/platform';

function hasWork({ applied, counts }: ImportReport): boolean {
  return (
    !applied && counts.problems === 0 && counts.added + counts.stopped + counts.clientsChanged > 0
  );
}

export function ImportScreen(): ReactNode {
  const t = useT();
  const team = useTeam();
  const { api, platform } = useStores();
  const [result, setResult] = useState<{ file: NamedFile; report: ImportReport }>();
  const upload = useChange(async ({ file, dryRun }: { file: NamedFile; dryRun?: 'true' }) =>
    setResult({
      file,
      report: await api('importFile', { id: team.id, query: { dryRun }, body: file.bytes }),
    })
  );
  const pick = useAction(async () => {
    const file = await platform.files.pick(LIMITS.importBytes);
    if (!file) return;
    setResult(undefined);
    upload.mutate({ file, dryRun: 'true' });
  });
  const ready = result && hasWork(result.report) ? result.file : undefined;

  return (
    <Screen
      header={<Header title={t('import.title')} note={team.name} />}
      footer={
        <>
          <Failure error={pick.error ?? upload.error} />
          {ready && (
            <Button
              large
              label={t('import.apply')}
              busy={upload.isPending}
              onPress={() => upload.mutate({ file: ready })}
            />
          )}
          <Button
            look={ready ? 'quiet' : 'primary'}
            icon="document-outline"
            label={t('import.choose')}
            busy={upload.isPending && !ready}
            onPress={pick.mutate}
          />
        </>
      }>
      {result ? (
        <ImportPreview name={result.file.name} report={result.report} />
      ) : (
        <Card>
          <Text variant="heading">{t('import.introTitle')}</Text>
          <Text color="ink-soft">{t('import.intro')}</Text>
          <Text variant="small" color="ink-faint">
            {t('import.limits')}
          </Text>
          <DownloadButton
            label={t('import.getTemplate')}
            name={t('import.template')}
            fetchFile={() => api('getImportTemplate', {})}
          />
        </Card>
      )}
    </Screen>
  );
}
