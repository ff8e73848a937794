import type { ReactNode } from 'react';
import type { QueryState } from '../../components';

/** What `MembersScreen` hands to the list of each tab. */
export interface TabProps<TItem> {
  frame: { title: string; subtitle: string; header: ReactNode };
  query: QueryState<{ items: TItem[] }>;
}

export interface TabWithPaneProps<TItem> extends TabProps<TItem> {
  pane: { openKey: string | undefined; onChange: (key: string | undefined) => void };
}
