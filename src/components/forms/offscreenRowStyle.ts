import type { ViewStyle } from 'react-native';

/** Only a browser needs a style to skip the rows that are off screen. */
export const offscreenRowStyle: ViewStyle = {};
