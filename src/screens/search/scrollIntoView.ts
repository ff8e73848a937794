import type { View } from 'react-native';

/** A phone has no arrow keys that could move to a row out of view. */
export const scrollIntoView: (view: View | null) => void = () => {};
