import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { mergeClasses, tw } from '../tw';
import { SheetHeader } from './SheetHeader';
import type { SheetProps } from './sheetTypes';

const HANDLE_HEIGHT = 16;
const TOP_MARGIN = 24;
const ANIMATION = { duration: 220 };

const fadeIn = { animationName: { from: { opacity: 0 }, to: { opacity: 1 } }, animationDuration: ANIMATION.duration };

function Handle() {
  return (
    <View style={[tw`items-center justify-end pb-1`, { height: HANDLE_HEIGHT }]}>
      <View style={tw`h-1 w-9 rounded-full bg-primaryBorder`} />
    </View>
  );
}

/**
 * Sums the heights of the header, content and footer. The library's dynamic sizing measures only a single child,
 * which would make the header and footer scroll away.
 */
function useSheetHeight() {
  const [heights, setHeights] = useState({ header: 0, content: 0, footer: 0 });
  const setHeight = (part: keyof typeof heights, height: number) =>
    setHeights(current => (current[part] === height ? current : { ...current, [part]: height }));
  const measurePart = (part: keyof typeof heights) => (event: LayoutChangeEvent) =>
    setHeight(part, Math.ceil(event.nativeEvent.layout.height));
  return { height: HANDLE_HEIGHT + heights.header + heights.content + heights.footer, measurePart };
}

export function BottomSheetPanel(props: SheetProps) {
  const { children, footer, isPadded = true, isTall, isCloseGuarded, onClose } = props;
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const { height, measurePart } = useSheetHeight();
  const isMotionReduced = useReducedMotion();
  return (
    <GestureHandlerRootView style={tw`flex-1`}>
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => (isCloseGuarded ? onClose() : sheetRef.current?.close())}
        style={[tw`absolute inset-0 bg-backdrop`, !isMotionReduced && fadeIn]}
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={[isTall ? '100%' : height]}
        topInset={insets.top + TOP_MARGIN}
        enableDynamicSizing={false}
        enablePanDownToClose={!isCloseGuarded}
        animationConfigs={ANIMATION}
        handleComponent={Handle}
        backgroundComponent={null}
        style={tw`overflow-hidden rounded-t-sheet bg-surface`}
        onClose={onClose}
      >
        <View onLayout={measurePart('header')}>
          <SheetHeader {...props} />
        </View>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View onLayout={measurePart('content')} style={mergeClasses('pb-2', isPadded && 'gap-4 px-4 pb-4 pt-2')}>
            {children}
          </View>
        </BottomSheetScrollView>
        <View onLayout={measurePart('footer')} style={{ paddingBottom: insets.bottom }}>
          {footer ? <View style={tw`border-t border-border px-4 py-3`}>{footer}</View> : null}
        </View>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
