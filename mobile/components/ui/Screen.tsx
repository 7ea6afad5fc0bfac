import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineStrip } from './OfflineStrip';

export const COLUMN = 'w-full max-w-column self-center';

/** Room at the end of a list or a bar, for the phone's home indicator. */
export function BottomInset(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return <View style={{ height: isAboveTabBar ? 0 : bottom }} />;
}

interface Props {
  header: ReactNode;
  /** Pinned within reach of a thumb, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose content does its own scrolling. */
export function Frame({ header, footer, children }: Props): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      {header}
      <OfflineStrip />
      <View className="min-h-[25%] flex-1">{children}</View>
      {!!footer && (
        <View className="shrink border-t border-line bg-white">
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className={`${COLUMN} gap-3 px-4 py-3`}>{footer}</View>
          </ScrollView>
          <BottomInset />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

export function Scrolling({
  hero,
  children,
}: {
  hero?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
      {hero}
      <View className={`${COLUMN} gap-3 p-4`}>{children}</View>
      <BottomInset />
    </ScrollView>
  );
}

export function Screen({ children, hero, ...frame }: Props & { hero?: ReactNode }): ReactNode {
  return (
    <Frame {...frame}>
      <Scrolling hero={hero}>{children}</Scrolling>
    </Frame>
  );
}

/** Buttons side by side, or stacked when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
