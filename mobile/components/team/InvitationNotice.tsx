import type { Invitation } from '@duovink/core';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useWords';
import { Notice } from '../ui/Notice';

export function InvitationNotice({ invitation, email }: Invitation & { email: string }): ReactNode {
  const t = useT();
  if (invitation === 'not_sent')
    return <Notice title={t('team.notInvited', { email })} body={t('team.notInvitedBody')} />;
  return invitation && <Notice tone="info" icon="mail" title={t('team.invited', { email })} />;
}
