import { useEffect, type ReactNode } from 'react';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { TeamChoice } from '../../components/TeamChoice';
import { Button } from '../../components/ui/Button';
import { useRequests, useSession, useTeam } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';

export function TeamSelectScreen(): ReactNode {
  const t = useT();
  const { chooseTeam, signOut } = useSession((state) => state);
  const firstTeam = useTeam();
  const wanted = useRequests((state) => state.wanted);
  // A check cannot wait for this choice.
  useEffect(() => {
    if (wanted) chooseTeam(firstTeam.id);
  }, [wanted, chooseTeam, firstTeam]);

  return (
    <AuthLayout title={t('auth.chooseTeam')} note={t('auth.chooseTeamNote')}>
      <TeamChoice />
      <Button look="quiet" label={t('auth.signOut')} onPress={signOut} />
    </AuthLayout>
  );
}
