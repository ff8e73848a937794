import { useState } from 'react';
import type { DocumentSide, ListInvoicesSort } from '../../../api/generated/api.schemas';
import { ListScreen, useListQuery, type Sort } from '../../../components';
import { useChooseEntity } from '../../../hooks/useChooseEntity';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useSearch } from '../../../hooks/useSearch';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { useImportAction } from '../../imports/useImportAction';
import { DocumentDetail } from '../detail/DocumentDetail';
import { DOCUMENT_SIDES, getRouteSide } from '../documentSides';
import type { DocumentListParams, NewDocumentParams } from '../routes';
import { DocumentFilterBar, DocumentFilterSheet, NO_SHEET_FILTERS, parseFilters } from './DocumentFilters';
import { DocumentTotalBar } from './DocumentTotalBar';
import { useDocumentColumns } from './useDocumentColumns';

const SORTS: Record<ListInvoicesSort, Sort> = {
  newest: { key: 'date', direction: 'desc' },
  oldest: { key: 'date', direction: 'asc' },
  due_first: { key: 'dueDate', direction: 'asc' },
  largest: { key: 'total', direction: 'desc' },
};

/** The server sorts due dates and totals in one direction only. */
function toServerSort({ key, direction }: Sort): ListInvoicesSort {
  if (key === 'date') {
    return direction === 'asc' ? 'oldest' : 'newest';
  }
  return key === 'dueDate' ? 'due_first' : 'largest';
}

function useCreateActions(side: DocumentSide, partyId: string | undefined) {
  const { documentName, creditName, routes, permissions } = DOCUMENT_SIDES[side];
  const navigation = useAppNavigation();
  const chooseEntity = useChooseEntity();
  const canCreate = useHasPermission(permissions.create);
  const createAction = (label: string, params?: NewDocumentParams) =>
    canCreate && {
      label,
      needsConnection: true,
      onPress: () =>
        partyId
          ? navigation.navigate(routes.create, { ...params, partyId })
          : chooseEntity(entity => navigation.navigate(routes.create, { ...params, entityId: entity.id })),
    };
  return {
    newAction: createAction(`New ${documentName.toLowerCase()}`),
    firstAction: createAction(`Create first ${documentName.toLowerCase()}`),
    creditAction: createAction(`New ${creditName.toLowerCase()}`, { isCredit: 'true' }),
  };
}

export default function DocumentsScreen({ route }: Pick<RouteProps<'Invoices' | 'Bills'>, 'route'>) {
  const side = getRouteSide(route.name);
  const { title, partyKind, icon, emptyMessage, importKind, routes, api } = DOCUMENT_SIDES[side];
  const navigation = useAppNavigation();
  const { orgId, entityParam } = useEntityScope();
  const search = useSearch();
  const canEditDetails = useCanOpenRoute()('InvoiceDetails') && side === 'sales';
  const filterSheet = useDisclosure();
  const [sort, setSort] = useState<ListInvoicesSort>('newest');
  const filters = parseFilters(route.params ?? {});
  const params = { ...filters, sort, entity: entityParam, search: search.term };
  const query = useListQuery({
    queryKey: api.getListKey(orgId, params),
    fetchPage: (cursor, signal) => api.listDocuments(orgId, { ...params, cursor }, undefined, signal),
  });
  const { newAction, firstAction, creditAction } = useCreateActions(side, filters.partyId);
  const importAction = useImportAction(importKind, `Import open ${title.toLowerCase()}`);
  const setParams = (changes: DocumentListParams) => navigation.setParams(changes);
  const filterProps = { side, filters: route.params ?? {}, onChange: setParams };
  const hasFilters = Object.values(filters).some(value => value !== undefined);
  return (
    <ListScreen
      title={title}
      actions={[
        newAction && { ...newAction, icon: 'plus', isPrimary: true },
        { label: 'Filter', icon: 'filter-variant', onPress: filterSheet.open },
      ]}
      menuActions={[
        creditAction && { ...creditAction, icon: 'arrow-u-left-top' },
        importAction,
        canEditDetails && {
          label: 'Logo and invoice details',
          icon: 'card-account-details-outline',
          onPress: () => navigation.navigate('InvoiceDetails'),
        },
      ]}
      header={<DocumentFilterBar {...filterProps} />}
      footer={<DocumentTotalBar totals={query.data?.pages[0].totals ?? []} status={filters.status} />}
      query={query}
      columns={useDocumentColumns(side)}
      getKey={document => document.id}
      search={search}
      searchPlaceholder={`Search ${partyKind} or number`}
      sort={SORTS[sort]}
      onSortChange={next => setSort(toServerSort(next))}
      onClearFilters={hasFilters && (() => setParams({ ...NO_SHEET_FILTERS, status: undefined }))}
      onPressItem={({ id }) => navigation.navigate(routes.detail, { id })}
      recordPane={{
        openKey: route.params?.open,
        onChange: open => setParams({ open }),
        render: id => <DocumentDetail side={side} id={id} onDeleted={() => setParams({ open: undefined })} />,
      }}
      empty={{
        icon,
        title: `No ${title.toLowerCase()} yet`,
        message: emptyMessage,
        action: firstAction,
        secondaryAction: importAction,
      }}
    >
      <DocumentFilterSheet {...filterProps} {...filterSheet.props} />
    </ListScreen>
  );
}
