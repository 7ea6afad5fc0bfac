import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useLiveCall } from '../../hooks/useLiveCall';
import { useT } from '../../hooks/useWords';
import { inBackground } from '../../utils/in-background';
import { Caption } from '../ui/Card';
import { LinkRow, RowGroup } from '../ui/Rows';

export function CallForHelp({ teamId }: { teamId: string }): ReactNode {
  const t = useT();
  const contacts =
    useLiveCall('getReach', { id: teamId }).data?.contacts.filter(({ phone }) => phone) ?? [];
  if (contacts.length === 0) return null;
  return (
    <>
      <Caption>{t('waiting.phone')}</Caption>
      <RowGroup>
        {contacts.map(({ userId, displayName: name, role, phone }) => (
          <LinkRow
            key={userId}
            icon="call-outline"
            title={t('waiting.call', { name })}
            note={`${t(`role.${role}`)} · ${phone}`}
            onPress={() => inBackground(Linking.openURL(`tel:${phone}`))}
          />
        ))}
      </RowGroup>
    </>
  );
}
