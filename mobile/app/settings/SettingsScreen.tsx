import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LanguageChoice } from '../../components/LanguageChoice';
import { NotificationTest } from '../../components/settings/NotificationTest';
import { PasswordDialog } from '../../components/settings/PasswordDialog';
import { PhoneDialog } from '../../components/settings/PhoneDialog';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { Avatar, LinkRow, RowGroup } from '../../components/ui/Rows';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useMe, useSession } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';

export function SettingsScreen(): ReactNode {
  const t = useT();
  const { user } = useMe();
  const signOut = useSession((state) => state.signOut);
  const [editing, setEditing] = useState<'phone' | 'password'>();
  const close = (): void => setEditing(undefined);
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <Card>
        <View className="flex-row items-center gap-3">
          <Avatar name={user.displayName} />
          <View className="flex-1">
            <Text variant="heading">{user.displayName}</Text>
            <Text color="ink-faint">{user.email}</Text>
          </View>
        </View>
      </Card>
      <RowGroup>
        <LinkRow
          icon="call-outline"
          title={t('settings.phone')}
          note={user.phone ?? t('settings.noPhone')}
          onPress={() => setEditing('phone')}
        />
        <LinkRow
          icon="key-outline"
          title={t('account.changePassword')}
          onPress={() => setEditing('password')}
        />
      </RowGroup>
      <Card caption={t('common.language')}>
        <LanguageChoice />
      </Card>
      <NotificationTest />
      <Button look="reject" icon="log-out-outline" label={t('auth.signOut')} onPress={signOut} />
      {editing === 'phone' && <PhoneDialog onClose={close} />}
      {editing === 'password' && <PasswordDialog onClose={close} />}
    </Screen>
  );
}
