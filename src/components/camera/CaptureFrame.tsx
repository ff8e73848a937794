import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LockAwareModal } from '../layout/LockAwareModal';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { mergeClasses, tw } from '../tw';

const GUIDE_CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-tile border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-tile border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-tile border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-tile border-b-4 border-r-4',
];

// A tap passes through the guide to the preview, which focuses on it.
const styles = StyleSheet.create({ guide: { pointerEvents: 'none' } });

export type CapturePhase = 'starting' | 'ready' | 'capturing' | 'captureFailed';

const PHASE_MESSAGES: Record<CapturePhase, string> = {
  starting: 'Starting the camera…',
  ready: 'Lay the receipt flat and fit all of it in the frame.',
  capturing: 'Hold still…',
  captureFailed: 'The photo could not be taken. Try again.',
};

interface CaptureFrameProps {
  phase: CapturePhase;
  /** Absent when the camera has no torch. */
  torch?: { isOn: boolean; onToggle: () => void };
  onShutterPress: () => void;
  onGalleryPress: () => void;
  onClose: () => void;
  /** The camera's preview, which fills the area between the bars. */
  children?: ReactNode;
}

function Shutter({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }) {
  return (
    <Touchable
      aria-label="Take photo"
      disabled={isDisabled}
      onPress={() => onPress()}
      highlight="opacity"
      style={mergeClasses('h-18 w-18 rounded-full border-4 border-onPrimary p-1', isDisabled && 'opacity-40')}
    >
      <View style={tw`flex-1 rounded-full bg-onPrimary`} />
    </Touchable>
  );
}

/** The full-screen controls around a camera preview. */
export function CaptureFrame({ phase, torch, onShutterPress, onGalleryPress, onClose, children }: CaptureFrameProps) {
  const insets = useSafeAreaInsets();
  return (
    <LockAwareModal aria-label="Scan receipt" onRequestClose={onClose} statusBarTranslucent navigationBarTranslucent>
      <StatusBar barStyle="light-content" />
      <View style={[tw`flex-1 bg-text`, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={tw`min-h-14 flex-row items-center gap-2 px-2`}>
          <IconButton icon="close" label="Close camera" color="onPrimary" onPress={onClose} />
          <Text role="heading" variant="title" color="onPrimary">
            Scan receipt
          </Text>
        </View>
        <View style={tw`flex-1 items-center overflow-hidden p-6`}>
          <View style={tw`absolute inset-0`}>{children}</View>
          <View style={[tw`w-full max-w-md flex-1`, styles.guide]}>
            {GUIDE_CORNER_CLASSES.map(classes => (
              <View key={classes} style={tw`absolute h-10 w-10 border-accent ${classes}`} />
            ))}
          </View>
        </View>
        <View style={tw`w-full max-w-md gap-4 self-center px-6 pb-6 pt-4`}>
          <Text aria-live="polite" align="center" color={phase === 'captureFailed' ? 'accent' : 'onPrimarySecondary'}>
            {PHASE_MESSAGES[phase]}
          </Text>
          <View style={tw`flex-row items-center justify-around`}>
            <IconButton icon="image-outline" label="Choose a picture" color="onPrimary" onPress={onGalleryPress} />
            <Shutter isDisabled={phase === 'starting' || phase === 'capturing'} onPress={onShutterPress} />
            <View style={tw`w-11`}>
              {torch && (
                <IconButton
                  icon={torch.isOn ? 'flashlight' : 'flashlight-off'}
                  label={torch.isOn ? 'Turn light off' : 'Turn light on'}
                  color="onPrimary"
                  onPress={torch.onToggle}
                />
              )}
            </View>
          </View>
        </View>
      </View>
    </LockAwareModal>
  );
}
