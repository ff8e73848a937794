import type { Ref } from 'react';
import type { View } from 'react-native';

/** Only a browser has a keyboard focus to return. */
export function useRowFocusReturn(_rowKey: string, _openKey: string | undefined): Ref<View> {
  return null;
}
