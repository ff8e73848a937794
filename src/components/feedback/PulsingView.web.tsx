import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { PULSE_KEYFRAMES, PULSE_TIMING } from './pulse';

// react-native-web compiles these to a CSS animation, but React Native's types lack them.
const styles = StyleSheet.create({ pulse: { animationKeyframes: [PULSE_KEYFRAMES], ...PULSE_TIMING } as ViewStyle });

export function PulsingView({ children }: PropsWithChildren) {
  return <View style={styles.pulse}>{children}</View>;
}
