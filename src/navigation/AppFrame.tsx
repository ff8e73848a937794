import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { AppChromeContext, PanelFocusScope } from '../components';
import { colors, sizes } from '../constants/theme';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useEntityScope } from '../hooks/useEntityScope';
import { useIsWide } from '../hooks/useIsWide';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { PreviewBanner } from '../screens/access/PreviewBanner';
import { DeletionBanner } from '../screens/dataManagement/DeletionBanner';
import { NotificationBell } from '../screens/notifications/NotificationBell';
import { SearchButton } from '../screens/search/SearchButton';
import { EntityPromptProvider, EntitySwitcherSheet } from '../screens/workspace/EntitySheets';
import { Sidebar } from './Sidebar';
import { useGlobalSearch } from './useGlobalSearch';
import { useSectionControls, type TabNavigatorProps } from './useSectionControls';

const MAX_DRAWER_WIDTH = 330;
const MIN_BACKDROP_WIDTH = 56;
/** A browser reports no end of a transition for a drawer that closes before it has moved. */
const CLOSING_TIMEOUT_MS = 600;

/** `closing` lasts for the slide-out animation. */
type DrawerState = 'open' | 'closing' | 'closed';

function useDrawerState() {
  const [state, setState] = useState<DrawerState>('closed');
  const actions = useMemo(
    () => ({
      open: () => setState('open'),
      close: () => setState(current => (current === 'open' ? 'closing' : current)),
      finishClosing: () => setState(current => (current === 'closing' ? 'closed' : current)),
    }),
    [],
  );
  useEffect(() => {
    const timer = state === 'closing' ? setTimeout(actions.finishClosing, CLOSING_TIMEOUT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [state, actions]);
  useAndroidBack(state === 'open' ? actions.close : undefined);
  return { state, ...actions };
}

/** The sidebar, the entity switcher and the search around the signed-in screens. */
export function AppFrame({ children, ...navigatorProps }: PropsWithChildren<TabNavigatorProps>) {
  const controls = useSectionControls(navigatorProps);
  const isWide = useIsWide();
  const drawerWidth = Math.min(MAX_DRAWER_WIDTH, useWindowDimensions().width - MIN_BACKDROP_WIDTH);
  const drawer = useDrawerState();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const { name, currency } = useEntityScope();
  const { openSearch, searchSheet } = useGlobalSearch(controls);
  useLiveUpdates();
  const chrome = useMemo(
    () => ({
      openDrawer: drawer.open,
      banner: (
        <>
          <PreviewBanner />
          <DeletionBanner />
        </>
      ),
      trailing: (
        <>
          <SearchButton onPress={openSearch} />
          <NotificationBell />
        </>
      ),
      openSearch,
      entityLabel: `${name} · ${currency}`,
      openEntitySwitcher: () => setIsSwitcherOpen(true),
    }),
    [drawer.open, name, currency, openSearch],
  );

  const sidebar = (
    <Sidebar controls={controls} onClose={drawer.close} onOpenEntitySwitcher={chrome.openEntitySwitcher} />
  );
  // A closed drawer is empty, so that keyboard focus and screen readers cannot enter it.
  const renderSidebar = () =>
    isWide ? sidebar : drawer.state !== 'closed' && <PanelFocusScope onClose={drawer.close}>{sidebar}</PanelFocusScope>;

  return (
    <AppChromeContext.Provider value={chrome}>
      <Drawer
        drawerType={isWide ? 'permanent' : 'front'}
        open={drawer.state === 'open'}
        onOpen={() => {}}
        onClose={drawer.close}
        onTransitionEnd={drawer.finishClosing}
        // A swipe from the edge means Back on both platforms, so a swipe only closes the drawer.
        swipeEnabled={drawer.state === 'open'}
        drawerStyle={{ width: isWide ? sizes.sidebarWidth : drawerWidth, backgroundColor: colors.primary }}
        overlayStyle={{ backgroundColor: colors.backdrop }}
        overlayAccessibilityLabel="Close menu"
        renderDrawerContent={renderSidebar}
      >
        <EntityPromptProvider>{children}</EntityPromptProvider>
      </Drawer>
      <EntitySwitcherSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
      {searchSheet}
    </AppChromeContext.Provider>
  );
}
