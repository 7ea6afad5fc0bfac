import type { Membership } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { useChange } from '../../hooks/useServerData';
import { useStores } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { Button } from '../ui/Button';
import { Detail } from '../ui/Card';
import { ConfirmActions, Dialog } from '../ui/Dialog';
import { Failure } from '../ui/Notice';
import { ButtonRow } from '../ui/Screen';
import { InvitationNotice } from './InvitationNotice';

interface Props {
  member: Membership;
  place: number;
  places: number;
  onMove(by: number): void;
  onClose(): void;
}

export function MemberDialog({ member, place, places, onMove, onClose }: Props): ReactNode {
  const t = useT();
  const { api, session } = useStores();
  const { teamId: id, userId, email, displayName } = member;
  const otherRole = member.role === 'worker' ? 'coordinator' : 'worker';
  const [isRemoving, setRemoving] = useState(false);
  // She may be changing her own place in the team.
  const { refresh } = session.getState();
  const appoint = useChange(() =>
    api('changeMember', { id, userId, body: { role: otherRole } }).then(refresh)
  );
  const invite = useChange(() => api('addMember', { id, body: { email } }));

  return (
    <Dialog title={displayName} onClose={onClose}>
      {isRemoving ? (
        <ConfirmActions
          body={t('team.removeBody')}
          action={t('team.remove')}
          onConfirm={() => api('removeMember', { id, userId }).then(refresh)}
          onClose={onClose}
        />
      ) : (
        <>
          <Detail label={t('auth.email')}>{email}</Detail>
          <Detail label={t('settings.phone')}>{member.phone}</Detail>
          <Detail label={t('team.place')}>{t('team.placeOf', { place, places })}</Detail>
          <ButtonRow>
            <Button
              className="grow"
              look="secondary"
              icon="arrow-up"
              label={t('team.moveUp')}
              disabled={place === 1}
              onPress={() => onMove(-1)}
            />
            <Button
              className="grow"
              look="secondary"
              icon="arrow-down"
              label={t('team.moveDown')}
              disabled={place === places}
              onPress={() => onMove(1)}
            />
          </ButtonRow>
          <Failure error={appoint.error ?? invite.error} />
          {invite.data && <InvitationNotice {...invite.data} />}
          {member.account === 'invited' && (
            <Button
              look="secondary"
              label={t('team.inviteAgain')}
              busy={invite.isPending}
              onPress={invite.mutate}
            />
          )}
          <Button
            look="secondary"
            label={t(`team.make.${otherRole}`)}
            busy={appoint.isPending}
            onPress={appoint.mutate}
          />
          <Button look="reject" label={t('team.remove')} onPress={() => setRemoving(true)} />
        </>
      )}
    </Dialog>
  );
}
