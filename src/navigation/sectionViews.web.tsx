import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import {
  Activity,
  createContext,
  useCallback,
  useContext,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';
import { tw } from '../components';
import { TabBar } from './TabBar';
import { useContentKey } from './useContentKey';
import type { TabLayoutProps } from './useSectionControls';

const fillStyle: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' };
// `content-visibility` keeps the styles and the layout of what it hides, unless the containment changes with it.
const shownSectionStyle: CSSProperties = { ...fillStyle, contain: 'strict', zIndex: 1 };
const hiddenSectionStyle: CSSProperties = { ...fillStyle, contain: 'strict', contentVisibility: 'hidden' };

const IsSectionShownContext = createContext(true);
const IsSectionActiveContext = createContext(true);

function SectionFrame({ isShown, children }: PropsWithChildren<{ isShown: boolean }>) {
  return (
    <main aria-hidden={!isShown} style={isShown ? shownSectionStyle : hiddenSectionStyle}>
      <IsSectionShownContext.Provider value={isShown}>{children}</IsSectionShownContext.Provider>
    </main>
  );
}

/** Replaces the tab navigator's view, whose `pointerEvents` make a browser restyle a whole section to show it. */
export function SectionSwitcher({ state, navigation, descriptors }: TabLayoutProps) {
  const focusedKey = state.routes[state.index].key;
  const [visitedKeys, setVisitedKeys] = useState([focusedKey]);
  if (!visitedKeys.includes(focusedKey)) {
    setVisitedKeys([...visitedKeys, focusedKey]);
  }
  const visitedRoutes = state.routes.filter(({ key }) => visitedKeys.includes(key));
  return (
    <>
      <View style={tw`flex-1`}>
        {/* Screens read only whether there is a tab bar, because it does not overlap them. */}
        <BottomTabBarHeightContext.Provider value={0}>
          {visitedRoutes.map(({ key }) => (
            <SectionFrame key={key} isShown={key === focusedKey}>
              {descriptors[key].render()}
            </SectionFrame>
          ))}
        </BottomTabBarHeightContext.Provider>
      </View>
      <TabBar state={state} navigation={navigation} />
    </>
  );
}

/**
 * Follows `isFocused` in a background render, so that a section first paints as it was left and then resumes its
 * effects. It resumes at once if it was left in another entity or layout, which must not be painted.
 */
function useIsSectionActive(isFocused: boolean): boolean {
  const isDeferredFocused = useDeferredValue(isFocused);
  const contentKey = useContentKey();
  const [renderedContentKey, setRenderedContentKey] = useState(contentKey);
  if (isDeferredFocused && renderedContentKey !== contentKey) {
    setRenderedContentKey(contentKey);
  }
  return isDeferredFocused || (isFocused && renderedContentKey !== contentKey);
}

export function SectionView({ children }: PropsWithChildren) {
  const isActive = useIsSectionActive(useIsFocused());
  return <IsSectionActiveContext.Provider value={isActive}>{children}</IsSectionActiveContext.Provider>;
}

export function ScreenActivity({ children }: PropsWithChildren) {
  const isActive = useContext(IsSectionActiveContext);
  const isResuming = useContext(IsSectionShownContext) && !isActive;
  const content = useRef<HTMLDivElement>(null);
  // A hidden Activity detaches its refs.
  const retainContent = useCallback((element: HTMLDivElement | null) => {
    content.current = element ?? content.current;
  }, []);
  useLayoutEffect(() => {
    if (isResuming) {
      // The Activity's `display: none` would otherwise last until the background render.
      content.current?.style.setProperty('display', 'flex');
    }
  }, [isResuming]);
  return (
    <Activity mode={isActive ? 'visible' : 'hidden'}>
      <div ref={retainContent} style={fillStyle}>
        {children}
      </div>
    </Activity>
  );
}
