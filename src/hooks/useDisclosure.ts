import { useCallback, useState } from 'react';

/** The open state of a sheet or dialog: `<Sheet {...sheet.props}>` and `onPress={sheet.open}`. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return { isOpen, open, close, props: { isOpen, onClose: close } };
}
