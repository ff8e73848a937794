import { createContext, type ReactNode } from 'react';

/** What the navigation shell contributes to every app bar. */
export interface AppChrome {
  openDrawer?: () => void;
  /** The app bar's default subtitle on a phone, such as "Consolidated · USD". */
  entityLabel?: string;
  openEntitySwitcher?: () => void;
  openSearch?: () => void;
  /** Shown at the right of the app bar on a wide screen. */
  trailing?: ReactNode;
  /** Shown under every app bar. */
  banner?: ReactNode;
}

export const AppChromeContext = createContext<AppChrome>({});

/** Set around a record that is shown beside its list. The record's app bar becomes a light header with Close. */
export const RecordPaneContext = createContext<{ close: () => void } | null>(null);

/** Set around the footer of a screen whose content is a centered column of this width. */
export const FooterMaxWidthContext = createContext<number | undefined>(undefined);

/** True inside a CardGrid, where a card stretches to the height of its row. */
export const IsGridItemContext = createContext(false);

/** False inside a bottom sheet on the web, where focusing a field that is still sliding in would scroll the sheet. */
export const AllowsAutoFocusContext = createContext(true);

/** True while the app lock hides the screens. A modal has its own window, so it must hide itself. */
export const IsContentHiddenContext = createContext(false);
