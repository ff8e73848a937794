import { useContext, type ReactNode } from 'react';
import { sizes } from '../../constants/theme';
import { ActionBar } from '../layout/ActionBar';
import { FooterMaxWidthContext, RecordPaneContext } from '../layout/contexts';
import { Screen, type ScreenProps } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import type { ActionList } from '../sheets/ActionMenu';
import { getVisibleData, QueryBoundary, RefreshErrorBanner, type QueryState } from './QueryBoundary';

interface DetailScreenProps<TData> extends Omit<ScreenProps, 'children' | 'dataUpdatedAt'> {
  query: QueryState<TData>;
  children: (data: TData) => ReactNode;
  /** The buttons pinned at the bottom, with the main action last. */
  getPinnedActions?: (data: TData) => ActionList;
  /** Uses the whole width of a wide screen, for a dashboard. The default is a readable column. */
  isFullWidth?: boolean;
  skeleton?: ReactNode;
}

/** A scrolling screen for one query, with every state, pull to refresh and pinned actions. */
export function DetailScreen<TData>(props: DetailScreenProps<TData>) {
  const { query, children, getPinnedActions, isFullWidth, skeleton, header, footer, ...screenProps } = props;
  const isInPane = useContext(RecordPaneContext) !== null;
  const data = getVisibleData(query);
  const isNarrow = !isFullWidth && !isInPane;
  const maxWidth = isNarrow ? sizes.contentMaxWidth : undefined;
  const hasData = data !== undefined;
  return (
    <Screen
      {...screenProps}
      dataUpdatedAt={query.dataUpdatedAt}
      header={
        <>
          <RefreshErrorBanner query={query} />
          {header}
        </>
      }
      footer={
        hasData &&
        (footer || getPinnedActions) && (
          <>
            <FooterMaxWidthContext.Provider value={maxWidth}>{footer}</FooterMaxWidthContext.Provider>
            <ActionBar actions={getPinnedActions?.(data) ?? []} maxWidth={maxWidth} />
          </>
        )
      }
    >
      <ScrollBody onRefresh={query.refetch} isNarrow={isNarrow}>
        <QueryBoundary query={query} skeleton={skeleton}>
          {children}
        </QueryBoundary>
      </ScrollBody>
    </Screen>
  );
}
