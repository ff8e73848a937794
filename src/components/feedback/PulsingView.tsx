import type { PropsWithChildren } from 'react';
import Animated from 'react-native-reanimated';
import { PULSE_KEYFRAMES, PULSE_TIMING } from './pulse';

const pulseStyle = { animationName: PULSE_KEYFRAMES, ...PULSE_TIMING };

export function PulsingView({ children }: PropsWithChildren) {
  return <Animated.View style={pulseStyle}>{children}</Animated.View>;
}
