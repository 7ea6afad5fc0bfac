import { useState, type ReactNode } from 'react';
import { ClientDialog } from '../../components/clients/ClientDialog';
import { ClientSearch } from '../../components/clients/ClientSearch';
import { Button } from '../../components/ui/Button';
import { Pills } from '../../components/ui/Choice';
import { Header } from '../../components/ui/Header';
import { Frame } from '../../components/ui/Screen';
import { useTeam } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import type { ScreenProps } from '../routes';

export function ClientsScreen({ navigation }: ScreenProps<'Clients'>): ReactNode {
  const t = useT();
  const team = useTeam();
  const [archived, setArchived] = useState(false);
  const [isAdding, setAdding] = useState(false);
  const open = ({ id }: { id: string }): void => navigation.navigate('Client', { id });
  return (
    <Frame
      header={<Header title={t('clients.title')} note={team.name} />}
      footer={<Button icon="add" label={t('clients.add')} onPress={() => setAdding(true)} />}>
      <ClientSearch teamId={team.id} archived={archived} onChoose={open}>
        <Pills<boolean>
          label={t('clients.title')}
          options={[false, true]}
          labelOf={(option) => t(option ? 'clients.archived' : 'clients.current')}
          value={archived}
          onChange={setArchived}
        />
      </ClientSearch>
      {isAdding && <ClientDialog onSaved={open} onClose={() => setAdding(false)} />}
    </Frame>
  );
}
