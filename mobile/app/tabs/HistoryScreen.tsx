import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { renderRecord } from '../../components/request/RequestCard';
import { StatusFilter } from '../../components/request/StatusFilter';
import { MainHeader } from '../../components/ui/Header';
import { Notice } from '../../components/ui/Notice';
import { PagedList } from '../../components/ui/PagedList';
import { Frame } from '../../components/ui/Screen';
import { Empty } from '../../components/ui/States';
import { useStores } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';

export function HistoryScreen(): ReactNode {
  const t = useT();
  const { history, connection } = useStores();
  const { status, fromCache, load, ...pages } = useStore(history);
  const reload = useCallback(() => void load(history.getState().status), [history, load]);
  useFocusEffect(
    useCallback(() => {
      reload();
      return connection.subscribe(({ online }, previous) => online && !previous.online && reload());
    }, [reload, connection])
  );

  return (
    <Frame header={<MainHeader title={t('tabs.History')} note={t('history.note')} />}>
      <PagedList
        pages={{ ...pages, reload }}
        renderRow={renderRecord}
        top={
          <>
            <StatusFilter value={status} onChange={load} />
            {fromCache && (
              <Notice
                tone="info"
                icon="cloud-offline-outline"
                title={t('history.cached')}
                body={t('history.cachedBody')}
              />
            )}
          </>
        }
        empty={
          <Empty
            icon="time-outline"
            title={t(status ? 'history.noMatch' : 'history.empty')}
            hint={t(status ? 'history.noMatchHint' : 'history.emptyHint')}
          />
        }
      />
    </Frame>
  );
}
