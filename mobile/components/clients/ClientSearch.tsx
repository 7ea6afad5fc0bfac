import type { ListedClient } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { usePages } from '../../hooks/useServerData';
import { useStores } from '../../hooks/useStores';
import { useFormat, useT } from '../../hooks/useWords';
import { Badge } from '../ui/Badge';
import { Input } from '../ui/Field';
import { PagedList } from '../ui/PagedList';
import { LinkRow, RowGroup } from '../ui/Rows';
import { Empty } from '../ui/States';

interface Props {
  teamId: string;
  archived?: boolean;
  urgent?: boolean;
  onChoose(client: ListedClient): void;
  children?: ReactNode;
}

export function ClientSearch({ teamId, archived, urgent, onChoose, children }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { api } = useStores();
  const [q, setQuery] = useState('');
  const pages = usePages(['clients', teamId, q, archived], (cursor) =>
    api('listClients', {
      id: teamId,
      query: { q, cursor, archived: archived ? 'true' : undefined },
    })
  );
  return (
    <PagedList
      pages={pages}
      urgent={urgent}
      top={
        <>
          <Input
            label={t('request.searchClient')}
            placeholder={t('request.searchHint')}
            inputMode="search"
            maxLength={100}
            value={q}
            onChangeText={setQuery}
          />
          {children}
        </>
      }
      empty={
        <Empty
          icon="person-outline"
          title={t('request.noClients')}
          hint={t(q ? 'request.noMatchHint' : 'request.noClientsHint')}
        />
      }
      renderRow={(client) => (
        <RowGroup>
          <LinkRow
            icon="person-outline"
            title={format.client(client)}
            note={t('request.recordId', { id: client.recordId })}
            onPress={() => onChoose(client)}>
            {client.lookAlike && (
              <Badge color="yellow" icon="warning" label={t('request.lookAlike')} />
            )}
          </LinkRow>
        </RowGroup>
      )}
    />
  );
}
