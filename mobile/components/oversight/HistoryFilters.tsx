import { LIMITS, type HistoryFilter } from '@duovink/core';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useCall } from '../../hooks/useServerData';
import { useTeam } from '../../hooks/useStores';
import { useFormat, useT } from '../../hooks/useWords';
import { StatusFilter } from '../request/StatusFilter';
import { Pills } from '../ui/Choice';
import { Dialog } from '../ui/Dialog';
import { Input } from '../ui/Field';
import { LinkRow, RowGroup } from '../ui/Rows';
import { Loaded } from '../ui/States';
import { PeriodFilter } from './PeriodFilter';

interface ChoiceProps {
  label: string;
  value: string | undefined;
  onChange(id: string | undefined, name?: string): void;
}

function Names({
  names,
  onChange,
  ...props
}: ChoiceProps & { names: [id: string, name: string][] }): ReactNode {
  const all = new Map<string | undefined, string>([[undefined, useT()('history.all')], ...names]);
  return (
    <Pills
      {...props}
      options={[...all.keys()]}
      labelOf={(id) => String(all.get(id))}
      onChange={(id) => onChange(id, all.get(id))}
    />
  );
}

function ClientChoice(props: ChoiceProps): ReactNode {
  const format = useFormat();
  const [q, setQuery] = useState('');
  const clients = useCall(
    'listClients',
    { id: useTeam().id, query: { q, limit: LIMITS.pageSize.most } },
    { placeholderData: keepPreviousData }
  );
  return (
    <>
      <Input
        label={useT()('request.searchClient')}
        maxLength={100}
        value={q}
        onChangeText={setQuery}
      />
      <Loaded query={clients}>
        {({ items }) => (
          <Names {...props} names={items.map((client) => [client.id, format.client(client)])} />
        )}
      </Loaded>
    </>
  );
}

function PersonChoice(props: ChoiceProps): ReactNode {
  const people = useCall('listHistoryPeople', { id: useTeam().id });
  return (
    <Loaded query={people}>
      {({ items }) => (
        <Names {...props} names={items.map(({ id, displayName }) => [id, displayName])} />
      )}
    </Loaded>
  );
}

export function HistoryFilters({
  value,
  onChange,
}: {
  value: HistoryFilter;
  onChange(filter: HistoryFilter): void;
}): ReactNode {
  const t = useT();
  const format = useFormat();
  const { from, to, ...rest } = value;
  const [choosing, setChoosing] = useState<'period' | 'client' | 'person'>();
  const [personName, setPersonName] = useState<string>();
  const client = useCall(
    'getClient',
    { id: value.clientId ?? '' },
    { enabled: !!value.clientId }
  ).data;
  const labels = {
    period: t('oversight.period'),
    client: t('request.client'),
    person: t('oversight.person'),
  };

  function choose(change: HistoryFilter): void {
    onChange({ ...value, ...change });
    setChoosing(undefined);
  }

  function choosePerson(userId?: string, name?: string): void {
    setPersonName(name);
    choose({ userId });
  }

  return (
    <>
      <RowGroup>
        <LinkRow
          icon="calendar-outline"
          title={labels.period}
          note={
            from && to
              ? `${format.date(from, 'medium')} – ${format.date(to, 'medium')}`
              : t('oversight.allTime')
          }
          onPress={() => setChoosing('period')}
        />
        <LinkRow
          icon="person-outline"
          title={labels.client}
          note={value.clientId ? client && format.client(client) : t('history.all')}
          onPress={() => setChoosing('client')}
        />
        <LinkRow
          icon="people-outline"
          title={labels.person}
          note={personName ?? t('history.all')}
          onPress={() => setChoosing('person')}
        />
      </RowGroup>
      <StatusFilter value={value.status} onChange={(status) => choose({ status })} />
      {choosing && (
        <Dialog title={labels[choosing]} onClose={() => setChoosing(undefined)}>
          {choosing === 'period' && (
            <PeriodFilter value={value} onChange={(period) => onChange({ ...rest, ...period })} />
          )}
          {choosing === 'client' && (
            <ClientChoice
              label={labels.client}
              value={value.clientId}
              onChange={(clientId) => choose({ clientId })}
            />
          )}
          {choosing === 'person' && (
            <PersonChoice label={labels.person} value={value.userId} onChange={choosePerson} />
          )}
        </Dialog>
      )}
    </>
  );
}
