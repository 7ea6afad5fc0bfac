import type { AuditEntry } from '@duovink/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ReportFrame } from '../../components/oversight/ReportFrame';
import { CARD } from '../../components/ui/Card';
import { PagedList } from '../../components/ui/PagedList';
import { Avatar } from '../../components/ui/Rows';
import { Empty } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { usePages } from '../../hooks/useServerData';
import { useStores, useTeam } from '../../hooks/useStores';
import { useFormat, useT } from '../../hooks/useWords';
import type { ScreenProps } from '../routes';

function LogRow({
  entry: { action, actor, at, client, detail },
}: {
  entry: AuditEntry;
}): ReactNode {
  const t = useT();
  const format = useFormat();
  const name = actor?.displayName ?? t('oversight.administrator');
  return (
    <View className={`${CARD} flex-row items-start gap-3 p-3`}>
      <Avatar name={name} />
      <View className="flex-1">
        <Text variant="strong">{t(`auditAction.${action}`)}</Text>
        {client && (
          <Text variant="small" color="ink-soft">
            {format.client(client)}
          </Text>
        )}
        {!!detail && (
          <Text variant="small" color="ink-soft">
            {detail}
          </Text>
        )}
        <Text variant="small" color="ink-faint">{`${name} · ${format.moment(at)}`}</Text>
      </View>
    </View>
  );
}

const renderRow = (entry: AuditEntry): ReactNode => <LogRow entry={entry} />;

export function AccessLogScreen({ route }: ScreenProps<'AccessLog'>): ReactNode {
  const t = useT();
  const format = useFormat();
  const { api } = useStores();
  const { id, name } = useTeam();
  const clientId = route.params?.clientId;
  const pages = usePages(['accessLog', id, clientId], (cursor) =>
    api('listAccessLog', { id, query: { clientId, cursor } })
  );
  const client = clientId ? pages.items?.[0]?.client : null;
  return (
    <ReportFrame
      title={t('oversight.log')}
      note={client ? format.client(client) : name}
      fetchFile={() => api('exportAccessLog', { id, query: { clientId } })}>
      <PagedList
        pages={pages}
        renderRow={renderRow}
        empty={
          <Empty icon="eye-outline" title={t('history.noMatch')} hint={t('oversight.logNote')} />
        }
      />
    </ReportFrame>
  );
}
