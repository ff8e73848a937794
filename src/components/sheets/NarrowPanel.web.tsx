import { useLazyModule } from '../../hooks/useLazyModule';
import { DialogPanel } from './DialogPanel';
import type { SheetProps } from './sheetTypes';

const loadBottomSheetPanel = () => import('./BottomSheetPanel');

/** Loads the bottom sheet, with Reanimated and Gesture Handler, on first use. A dialog replaces it if the load fails. */
export function NarrowPanel(props: SheetProps) {
  const { module, hasFailed } = useLazyModule(loadBottomSheetPanel);
  if (module) {
    return <module.BottomSheetPanel {...props} />;
  }
  return hasFailed && <DialogPanel {...props} />;
}
