import type { ReactNode } from 'react';
import { useMe, useSession } from '../hooks/useStores';
import { useT } from '../hooks/useWords';
import { LinkRow, RowGroup } from './ui/Rows';

export function TeamChoice({ onChosen }: { onChosen?(): void }): ReactNode {
  const t = useT();
  const chooseTeam = useSession((state) => state.chooseTeam);
  return (
    <RowGroup>
      {useMe().teams.map(({ id, name, role, availability }) => (
        <LinkRow
          key={id}
          icon="people-outline"
          title={name}
          note={`${t(`role.${role}`)} · ${t(`availability.${availability}`)}`}
          onPress={() => {
            chooseTeam(id);
            onChosen?.();
          }}
        />
      ))}
    </RowGroup>
  );
}
