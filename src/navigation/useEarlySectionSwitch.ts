import type { TabLayoutProps } from './useSectionControls';

/** Only a browser can show a section before the navigator has focused it. */
export function useEarlySectionSwitch(props: TabLayoutProps): TabLayoutProps {
  return props;
}
