import type { Membership } from '@duovink/core';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useT } from '../../hooks/useWords';
import { CARD } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Avatar } from '../ui/Rows';
import { COLUMN } from '../ui/Screen';
import { Text } from '../ui/Text';

const DOTS = {
  available: 'bg-approve',
  unreachable: 'bg-notice',
  busy: 'bg-field-line',
  invited: 'bg-blue',
  disabled: 'bg-reject',
};

function stateOf({ account, availability, reachable }: Membership): keyof typeof DOTS {
  if (account !== 'active') return account;
  return availability === 'available' && !reachable ? 'unreachable' : availability;
}

export function MemberRow({ member, onPress }: { member: Membership; onPress(): void }): ReactNode {
  const t = useT();
  const drag = useReorderableDrag();
  const state = stateOf(member);
  return (
    <View className={`${COLUMN} px-4 pb-2`}>
      <View className={`${CARD} flex-row`}>
        <Pressable
          role="button"
          onPress={onPress}
          className="flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-70">
          <Avatar name={member.displayName} />
          <View className="flex-1">
            <Text variant="strong">{member.displayName}</Text>
            <View className="flex-row flex-wrap items-center gap-x-3">
              <Text variant="small" color="ink-faint">
                {t(`role.${member.role}`)}
              </Text>
              <View className="max-w-full flex-row items-center gap-1.5">
                <View className={`h-2 w-2 rounded-full ${DOTS[state]}`} />
                <Text variant="small" color="ink-soft">
                  {t(`team.state.${state}`)}
                </Text>
              </View>
            </View>
          </View>
        </Pressable>
        {/* On press, not long press: a browser takes a long touch for itself. */}
        <Pressable
          role="button"
          aria-label={t('team.drag', { name: member.displayName })}
          tabIndex={-1}
          onPressIn={drag}
          className="w-14 items-center justify-center web:cursor-grab web:touch-none">
          <Icon name="reorder-three" size={28} color="ink-faint" />
        </Pressable>
      </View>
    </View>
  );
}
