import type { HistoryFilter } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { HistoryFilters } from '../../components/oversight/HistoryFilters';
import { ReportFrame } from '../../components/oversight/ReportFrame';
import { renderRecord } from '../../components/request/RequestCard';
import { PagedList } from '../../components/ui/PagedList';
import { Empty } from '../../components/ui/States';
import { usePages } from '../../hooks/useServerData';
import { useStores, useTeam } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import type { ScreenProps } from '../routes';

export function TeamHistoryScreen({ route }: ScreenProps<'TeamHistory'>): ReactNode {
  const t = useT();
  const { api } = useStores();
  const { id, name } = useTeam();
  const [filter, setFilter] = useState<HistoryFilter>({ clientId: route.params?.clientId });
  const pages = usePages(['teamHistory', id, filter], (cursor) =>
    api('listTeamHistory', { id, query: { ...filter, cursor } })
  );
  return (
    <ReportFrame
      title={t('oversight.history')}
      note={name}
      fetchFile={() => api('exportHistory', { id, query: filter })}>
      <PagedList
        pages={pages}
        renderRow={renderRecord}
        top={<HistoryFilters value={filter} onChange={setFilter} />}
        empty={
          <Empty icon="time-outline" title={t('history.noMatch')} hint={t('history.noMatchHint')} />
        }
      />
    </ReportFrame>
  );
}
