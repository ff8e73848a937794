import type { ReactNode } from 'react';

export interface SheetVisibility {
  isOpen: boolean;
  onClose: () => void;
}

export interface SheetProps extends SheetVisibility {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Beside the Close button, such as a HistoryButton. */
  headerControl?: ReactNode;
  /** Pinned under the title, such as a search field. */
  header?: ReactNode;
  /** Pinned at the bottom, usually an ActionRow. */
  footer?: ReactNode;
  /** Set to false for edge-to-edge rows. */
  isPadded?: boolean;
  /** Keeps a constant height, for content that changes while the user types. */
  isTall?: boolean;
  /** The dialog's width on a wide screen. */
  width?: number;
  /** Set when `onClose` may leave the sheet open, for example to ask about unsaved changes. Disables swipe to close. */
  isCloseGuarded?: boolean;
}
