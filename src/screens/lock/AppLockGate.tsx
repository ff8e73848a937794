import { useEffect, useState, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { IsContentHiddenContext, mergeClasses, tw } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useAppLockStore } from '../../store/appLock';
import { LockScreen } from './LockScreen';

/** Covers open sheets too. They are modals, and iOS cannot present a second modal from the same parent. */
function TopLayer({ children }: PropsWithChildren) {
  useEffect(() => Keyboard.dismiss(), []);
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal aria-label="App lock" statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {children}
    </Modal>
  );
}

/** Hides `children` while the app is locked. They stay mounted, so that a half-filled form survives the lock. */
export function AppLockGate({ children }: PropsWithChildren) {
  const { deviceUnlock } = useServices();
  const isLocked = useAppLockStore(state => state.isLocked) && deviceUnlock !== null;
  // Hidden while away, so that the first frame after the return shows nothing before the lock is decided.
  const isAway = useAppLockStore(state => state.backgroundPeriod !== null);
  const [hasOpened, setHasOpened] = useState(false);
  if (!isLocked && !hasOpened) {
    setHasOpened(true);
  }
  const isHidden = isLocked || isAway;
  return (
    <View style={tw`flex-1 bg-primary`}>
      <View collapsable={false} aria-hidden={isHidden} style={mergeClasses('flex-1', isHidden && 'opacity-0')}>
        <IsContentHiddenContext.Provider value={isHidden}>{hasOpened && children}</IsContentHiddenContext.Provider>
      </View>
      {isLocked && (
        <TopLayer>
          <LockScreen deviceUnlock={deviceUnlock} isAway={isAway} />
        </TopLayer>
      )}
    </View>
  );
}
