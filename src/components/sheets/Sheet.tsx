import { KeyboardAvoidingView, Modal } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { GridCellContext } from '../fields/GridCellContext';
import { tw } from '../tw';
import { BottomSheetPanel } from './BottomSheetPanel';
import { DialogPanel } from './DialogPanel';
import type { SheetProps } from './sheetTypes';

/**
 * A bottom sheet on a phone and a dialog on a wide screen. Its children mount when it opens.
 * It renders in a Modal rather than a portal, so that they keep the navigation and form contexts.
 */
export function Sheet(props: SheetProps) {
  const Panel = useIsWide() ? DialogPanel : BottomSheetPanel;
  if (!props.isOpen) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <GridCellContext.Provider value={null}>
        <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
          <Panel {...props} />
        </KeyboardAvoidingView>
      </GridCellContext.Provider>
    </Modal>
  );
}
