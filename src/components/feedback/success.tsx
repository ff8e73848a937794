import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import successAnimation from '../../../assets/animations/success.json';
import { shadows } from '../../constants/theme';
import { useLazyModule } from '../../hooks/useLazyModule';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { tw } from '../tw';

const VISIBILITY_MS = 1600;
const ANIMATION_SIZE = { width: 120, height: 120 };

const loadLottiePlayer = () => import('./lottiePlayer');

const useConfirmation = create<{ message: string } | null>(() => null);

/** Confirms a submission with a short animation that outlives the screen and never blocks input. */
export function showSuccess(message: string) {
  useConfirmation.setState({ message }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

function StaticCheck() {
  return <Icon name="check-circle" size={91} color="success" />;
}

function AnimatedCheck() {
  const LottieView = useLazyModule(loadLottiePlayer).module?.LottieView;
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <>
      {!isLoaded && <StaticCheck />}
      {LottieView && (
        <View style={tw`absolute inset-0`}>
          <LottieView
            source={successAnimation}
            autoPlay
            loop={false}
            style={ANIMATION_SIZE}
            webStyle={ANIMATION_SIZE}
            onAnimationLoaded={() => setIsLoaded(true)}
          />
        </View>
      )}
    </>
  );
}

export function SuccessAnimation() {
  return (
    <View aria-hidden style={[tw`items-center justify-center`, ANIMATION_SIZE]}>
      {useReducedMotion() ? <StaticCheck /> : <AnimatedCheck />}
    </View>
  );
}

export function SuccessHost() {
  const confirmation = useConfirmation();
  useEffect(() => {
    if (!confirmation) {
      return undefined;
    }
    const timer = setTimeout(() => useConfirmation.setState(null, true), VISIBILITY_MS);
    return () => clearTimeout(timer);
  }, [confirmation]);
  if (!confirmation) {
    return null;
  }
  return (
    <View style={[tw`absolute inset-0 items-center justify-center`, styles.overlay]}>
      <View
        role="status"
        style={[tw`min-w-48 max-w-72 items-center rounded-sheet bg-surface px-6 pb-6 pt-2`, styles.card]}
      >
        <SuccessAnimation />
        <Text variant="subtitle" align="center">
          {confirmation.message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' }, card: { boxShadow: shadows.overlay } });
