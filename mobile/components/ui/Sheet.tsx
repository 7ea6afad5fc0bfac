import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay, type OverlayProps } from './Overlay';
import { BottomInset, COLUMN } from './Screen';

const WHOLE_SCREEN = ['100%'];
const FILLS = { flexGrow: 1 };

/**
 * Someone is waiting with a syringe, so nothing is measured or slid first: the sheet is as high
 * as the screen, and clear above its content.
 */
export function Sheet({ label, onClose, children }: OverlayProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const layout = useSharedValue({ height, offset: { top: 0, right: 0, bottom: 0, left: 0 } });
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay label={label} onClose={onClose}>
      <View className="absolute inset-0 bg-black/50" />
      <BottomSheet
        enablePanDownToClose
        onClose={onClose}
        snapPoints={WHOLE_SCREEN}
        containerLayoutState={layout}
        enableDynamicSizing={false}
        enableOverDrag={false}
        // Even when switched off, it keeps room below the content for this.
        overDragResistanceFactor={0}
        animateOnMount={false}
        handleComponent={null}
        backgroundComponent={null}
        // Left alone, it calls itself a slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}>
        <BottomSheetScrollView contentContainerStyle={FILLS}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className="grow"
            style={{ minHeight: top + 48 }}
          />
          <View className={`${COLUMN} gap-3 rounded-t-3xl bg-white px-4 pb-2 pt-3`}>
            <View className="h-1 w-10 self-center rounded-full bg-field-line" />
            {children}
            <BottomInset />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}
