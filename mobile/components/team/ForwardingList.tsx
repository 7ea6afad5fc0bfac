import { wholeList, type Membership } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { useLiveCall } from '../../hooks/useLiveCall';
import { useChange } from '../../hooks/useServerData';
import { useStores, useTeam } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { Caption } from '../ui/Card';
import { Failure } from '../ui/Notice';
import { COLUMN } from '../ui/Screen';
import { Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { AddMember } from './AddMember';
import { MemberDialog } from './MemberDialog';
import { MemberRow } from './MemberRow';
import { TimeoutCard } from './TimeoutCard';

export function ForwardingList(): ReactNode {
  const t = useT();
  const { api, queries } = useStores();
  const { id } = useTeam();
  const query = useLiveCall('listMembers', { id });
  const members = query.data?.items ?? [];
  const [openId, setOpenId] = useState<string>();
  const openAt = members.findIndex(({ userId }) => userId === openId);
  const opened = members[openAt];
  const saveOrder = useChange((order: Membership[]) =>
    api('setOrder', { id, body: { userIds: order.map(({ userId }) => userId) } })
  );

  function move({ from, to }: { from: number; to: number }): void {
    const order = reorderItems(members, from, to);
    // The row stays where it was dropped. If the save fails, the list is fetched again.
    void queries.cancelQueries({ queryKey: ['listMembers'] });
    queries.setQueryData(['listMembers', { id }], wholeList(order));
    saveOrder.mutate(order);
  }

  return (
    <>
      <ReorderableList
        data={members}
        keyExtractor={({ userId }) => userId}
        onReorder={move}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <MemberRow member={item} onPress={() => setOpenId(item.userId)} />
        )}
        ListHeaderComponent={
          <View className={`${COLUMN} gap-2 px-4 py-3`}>
            <Caption>{t('team.forwardingList')}</Caption>
            <Failure error={saveOrder.error} />
            <Loaded query={query}>
              {() => (
                <Text variant="small" color="ink-soft">
                  {t('team.orderHint')}
                </Text>
              )}
            </Loaded>
          </View>
        }
        ListFooterComponent={
          <View className={`${COLUMN} gap-3 px-4 pb-4 pt-1`}>
            <AddMember />
            <TimeoutCard />
          </View>
        }
      />
      {opened && (
        <MemberDialog
          member={opened}
          place={openAt + 1}
          places={members.length}
          onMove={(by) => move({ from: openAt, to: openAt + by })}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
