import { ScrollView, View } from 'react-native';
import { shadows } from '../../constants/theme';
import { mergeClasses, tw } from '../tw';
import { SheetHeader } from './SheetHeader';
import type { SheetProps } from './sheetTypes';

export function DialogPanel(props: SheetProps) {
  const { children, footer, isPadded = true, isTall, width = 480, onClose } = props;
  return (
    <View style={tw`flex-1 items-center justify-center p-8`}>
      {/* Escape and the Close button serve keyboards, so the backdrop is a plain view that cannot take focus. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={tw`absolute inset-0 bg-backdrop`}
      />
      <View
        style={[
          mergeClasses('max-h-full max-w-full overflow-hidden rounded-sheet bg-surface px-2 pt-3', isTall && 'h-140'),
          { width, boxShadow: shadows.overlay },
        ]}
      >
        <SheetHeader {...props} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={mergeClasses('pb-3', isPadded && 'gap-4 px-4 pb-5 pt-2')}
        >
          {children}
        </ScrollView>
        {footer ? <View style={tw`-mx-2 border-t border-border bg-background px-6 py-3`}>{footer}</View> : null}
      </View>
    </View>
  );
}
