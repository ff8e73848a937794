import { useState } from 'react';
import { runAfterPaint } from '../utils/runAfterPaint.web';
import { useContentKey } from './useContentKey';
import type { TabLayoutProps } from './useSectionControls';

/** The screen names of the sections that can be shown as they were left. */
function usePaintableNames(focusedName: string): string[] {
  const contentKey = useContentKey();
  const [visits, setVisits] = useState({ contentKey, names: [focusedName] });
  if (visits.contentKey !== contentKey) {
    setVisits({ contentKey, names: [focusedName] });
  } else if (!visits.names.includes(focusedName)) {
    setVisits({ contentKey, names: [...visits.names, focusedName] });
  }
  return visits.names;
}

/**
 * Returns `props` with a `navigate` that paints a visited section first, and tells the navigator after that frame. The
 * navigator's update makes React search every mounted section for context consumers, which takes longer than the paint.
 */
export function useEarlySectionSwitch(props: TabLayoutProps): TabLayoutProps {
  const { state, navigation } = props;
  const focusedName = state.routes[state.index].name;
  const paintableNames = usePaintableNames(focusedName);
  const [pendingName, setPendingName] = useState<string>();

  function navigate(screenName: string) {
    if (screenName === focusedName || !paintableNames.includes(screenName)) {
      navigation.navigate(screenName);
      return;
    }
    setPendingName(screenName);
    runAfterPaint(() => {
      setPendingName(undefined);
      navigation.navigate(screenName);
    });
  }

  const pendingIndex = state.routes.findIndex(({ name }) => name === pendingName);
  return {
    ...props,
    state: pendingIndex === -1 ? state : { ...state, index: pendingIndex },
    navigation: { dispatch: navigation.dispatch, navigate },
  };
}
