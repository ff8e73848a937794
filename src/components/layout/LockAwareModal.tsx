import { useContext, useState } from 'react';
import { Modal, View, type ModalProps } from 'react-native';
import { mergeClasses } from '../tw';
import { IsContentHiddenContext } from './contexts';

/**
 * A Modal that the app lock hides. One that is already open stays mounted and keeps its state. A new one waits for the
 * unlock, because the system would present it above the lock screen.
 */
export function LockAwareModal({ children, ...props }: ModalProps) {
  const isHidden = useContext(IsContentHiddenContext);
  const [isPresented, setIsPresented] = useState(!isHidden);
  if (!isHidden && !isPresented) {
    setIsPresented(true);
  }
  if (!isPresented) {
    return null;
  }
  return (
    <Modal {...props}>
      <View collapsable={false} aria-hidden={isHidden} style={mergeClasses('flex-1', isHidden && 'opacity-0')}>
        {children}
      </View>
    </Modal>
  );
}
