import type { View } from 'react-native';

export function scrollIntoView(view: View | null): void {
  if (view instanceof HTMLElement) {
    view.scrollIntoView({ block: 'nearest' });
  }
}
