import { createContext, useContext, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { GridCellContext } from '../fields/GridCellContext';
import { SubmitFormContext } from '../fields/SubmitFormContext';
import { AllowsAutoFocusContext } from '../layout/contexts';
import { LockAwareModal } from '../layout/LockAwareModal';
import { DialogPanel } from './DialogPanel';
import { NarrowPanel } from './NarrowPanel';
import type { SheetProps } from './sheetTypes';
import { useFocusRestoration } from './useFocusRestoration';

const SetParentCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

function OpenSheet(props: SheetProps) {
  const isWide = useIsWide();
  const Panel = isWide ? DialogPanel : NarrowPanel;
  const [isCovered, setIsCovered] = useState(false);
  const setParentCovered = useContext(SetParentCoveredContext);
  useFocusRestoration();
  useEffect(() => {
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [setParentCovered]);
  return (
    <LockAwareModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={props.title}
      // The web renders a nested sheet as a sibling, so the nested one stays exposed.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={props.onClose}
    >
      <SetParentCoveredContext.Provider value={setIsCovered}>
        <GridCellContext.Provider value={null}>
          {/* Takes the web's initial focus. Focusing a control that is still sliding in would scroll the sheet. */}
          <KeyboardAvoidingView behavior="padding" tabIndex={-1} style={styles.container}>
            <AllowsAutoFocusContext.Provider value={isWide || Platform.OS !== 'web'}>
              <SubmitFormContext.Provider value={undefined}>
                <Panel {...props} />
              </SubmitFormContext.Provider>
            </AllowsAutoFocusContext.Provider>
          </KeyboardAvoidingView>
        </GridCellContext.Provider>
      </SetParentCoveredContext.Provider>
    </LockAwareModal>
  );
}

/**
 * A bottom sheet on a phone and a dialog on a wide screen. Its children mount when it opens.
 * It renders in a Modal rather than a portal, so that they keep the navigation and form contexts.
 */
export function Sheet(props: SheetProps) {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({ container: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 } });
