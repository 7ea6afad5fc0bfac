import { isRefusalCode, type ImportCause, type ImportReport } from '@duovink/core';
import type { ReactNode } from 'react';
import { useFormat, useT } from '../../hooks/useWords';
import { Badge } from '../ui/Badge';
import { Card, Detail } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { StatTile, StatTiles } from '../ui/StatTile';
import { Text } from '../ui/Text';
import { TermsSummary } from './PrescriptionCard';

function Remainder({ count }: { count: number }): ReactNode {
  const t = useT();
  return (
    count > 0 && (
      <Text color="ink-faint" className="text-center">
        {t('import.more', { n: count })}
      </Text>
    )
  );
}

function Problems({ report: { problems, counts } }: { report: ImportReport }): ReactNode {
  const t = useT();
  return (
    <>
      <Notice
        tone="danger"
        title={t('import.refused', { count: counts.problems })}
        body={t('import.refusedBody')}
      />
      {problems.map(({ row, column, value, code }, index) => (
        <Card key={index}>
          {!!row && (
            <Text variant="strong">
              {[t('import.row', { n: row }), column, value && `“${value}”`]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          )}
          <Text color="ink-soft">
            {t(isRefusalCode(code) ? `errors.${code}` : `import.cause.${code as ImportCause}`)}
          </Text>
        </Card>
      ))}
      <Remainder count={counts.problems - problems.length} />
    </>
  );
}

export function ImportPreview({ name, report }: { name: string; report: ImportReport }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { applied, counts, changes, ignoredColumns } = report;
  if (counts.problems > 0) return <Problems report={report} />;
  const preview =
    changes.length + counts.clientsChanged > 0 ? 'import.preview' : 'import.nothingNew';
  return (
    <>
      <Notice tone="info" title={t(applied ? 'import.done' : preview)} body={name} />
      <StatTiles>
        <StatTile label={t('import.added')} figure={counts.added} edge="bg-primary" />
        <StatTile label={t('import.stopped')} figure={counts.stopped} edge="bg-reject" />
        <StatTile label={t('import.unchanged')} figure={counts.unchanged} edge="bg-field-line" />
        <StatTile label={t('import.newClients')} figure={counts.clientsAdded} edge="bg-blue" />
      </StatTiles>
      {counts.clientsChanged > 0 && (
        <Notice title={t('import.changedClients', { n: counts.clientsChanged })} />
      )}
      {counts.clientsUnverified > 0 && (
        <Notice
          title={t('import.unverified', { n: counts.clientsUnverified })}
          body={t('import.unverifiedBody')}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Notice title={t('import.ignored')} body={ignoredColumns.join(', ')} />
      )}
      {changes.map(({ kind, client, terms }, index) => (
        <Card key={index}>
          <Detail label={format.client(client)}>
            <Badge color={kind === 'add' ? 'blue' : 'red'} label={t(`import.${kind}`)} />
          </Detail>
          <TermsSummary terms={terms} />
        </Card>
      ))}
      <Remainder count={counts.added + counts.stopped - changes.length} />
    </>
  );
}
