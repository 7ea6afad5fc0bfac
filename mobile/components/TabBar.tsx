import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Tabs } from '../app/routes';
import { useT } from '../hooks/useWords';
import { Icon } from './ui/Icon';
import { BottomInset, COLUMN } from './ui/Screen';
import { Text } from './ui/Text';

const ICONS = { Home: 'home', History: 'time', Team: 'people' } as const;

/** Our own, because the stock bar has a fixed height that cuts off large text. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const t = useT();
  return (
    <View className="border-t border-line bg-white">
      <View role="tablist" className={`${COLUMN} flex-row`}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof Tabs;
          const isCurrent = index === state.index;
          const color = isCurrent ? 'primary' : 'ink-faint';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isCurrent}
              aria-label={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              className="min-h-14 min-w-20 shrink grow items-center justify-center gap-0.5 py-2 active:opacity-70">
              <Icon
                name={isCurrent ? ICONS[name] : `${ICONS[name]}-outline`}
                size={24}
                color={color}
              />
              <Text variant="tiny" color={color}>
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <BottomInset />
    </View>
  );
}
