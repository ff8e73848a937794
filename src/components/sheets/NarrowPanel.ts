export { BottomSheetPanel as NarrowPanel } from './BottomSheetPanel';
