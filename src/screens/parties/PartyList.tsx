import type { ImportKind, PartyKind, PartyWithBalance } from '../../api/generated/api.schemas';
import { getListPartyBalancesQueryKey, listPartyBalances } from '../../api/generated/parties';
import {
  Amount,
  Avatar,
  Badge,
  ListScreen,
  SegmentedTabs,
  useListQuery,
  type ColumnList,
  type IconName,
} from '../../components';
import { useEntityColumn } from '../../components/records';
import { useChooseEntity } from '../../hooks/useChooseEntity';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatMoney, isZero } from '../../utils/money';
import { useImportAction } from '../imports/useImportAction';
import { PartyDetail } from './PartyDetail';
import { formatTerms } from './partyDisplay';
import type { PartyListParams } from './routes';

export interface PartyListView {
  value: string;
  label: string;
  kind: PartyKind;
  isArchive?: boolean;
  emptyMessage: string;
}

interface PartyListProps {
  title: string;
  icon: IconName;
  importKind: ImportKind;
  /** The first is the default. */
  views: readonly PartyListView[];
  params: PartyListParams;
  onChangeParams: (changes: NonNullable<PartyListParams>) => void;
}

function useColumns(): ColumnList<PartyWithBalance> {
  const { isConsolidated } = useEntityScope();
  return [
    { key: 'avatar', title: '', slot: 'leading', render: party => <Avatar name={party.name} /> },
    { key: 'name', title: 'Name', slot: 'title', render: party => party.name },
    { key: 'code', title: 'Code', width: 80, render: party => party.code },
    useEntityColumn(),
    { key: 'phone', title: 'Phone', slot: 'hidden', width: 140, render: party => party.phone },
    { key: 'terms', title: 'Terms', slot: 'hidden', width: 104, render: party => formatTerms(party.paymentTermDays) },
    {
      key: 'overdue',
      title: 'Overdue',
      slot: 'badge',
      width: 160,
      render: ({ balance }) =>
        balance &&
        !isZero(balance.overdue) && (
          <Badge tone="danger" label={`${formatMoney(balance.overdue, balance.currency)} overdue`} />
        ),
    },
    {
      key: 'balance',
      title: 'Balance',
      slot: 'amount',
      render: ({ balance }) =>
        balance && <Amount value={balance.total} currency={balance.currency} showsSymbol={isConsolidated} />,
    },
  ];
}

export function PartyList({ title, icon, importKind, views, params, onChangeParams }: PartyListProps) {
  const { orgId, entityParam } = useEntityScope();
  const navigation = useAppNavigation();
  const chooseEntity = useChooseEntity();
  const importAction = useImportAction(importKind, `Import ${title.toLowerCase()}`);
  const search = useSearch();
  const { value, kind, isArchive = false, emptyMessage } = views.find(view => view.value === params?.view) ?? views[0];
  const filter = isArchive ? { isCustomer: kind === 'customer', active: false } : { kind, active: true };
  const queryParams = { ...filter, entity: entityParam, search: search.term };
  const query = useListQuery({
    queryKey: getListPartyBalancesQueryKey(orgId, queryParams),
    fetchPage: (cursor, signal) => listPartyBalances(orgId, { ...queryParams, cursor }, undefined, signal),
  });
  const createAction = useHasPermission('parties.create') && {
    needsConnection: true,
    onPress: () => chooseEntity(entity => navigation.navigate('NewParty', { kind, entityId: entity.id })),
  };
  return (
    <ListScreen
      title={title}
      actions={[createAction && { ...createAction, label: `New ${kind}`, icon: 'plus', isPrimary: true }]}
      menuActions={[importAction]}
      header={<SegmentedTabs tabs={views} value={value} onChange={view => onChangeParams({ view, open: undefined })} />}
      query={query}
      columns={useColumns()}
      getKey={party => party.id}
      search={search}
      searchPlaceholder="Search name, code or e-mail"
      onPressItem={({ id }) => navigation.navigate('Party', { id })}
      recordPane={{
        openKey: params?.open,
        onChange: open => onChangeParams({ open }),
        render: id => <PartyDetail key={id} id={id} />,
      }}
      empty={{
        icon: isArchive ? 'archive-outline' : icon,
        title: isArchive ? 'Nothing is archived' : `No ${kind}s yet`,
        message: emptyMessage,
        action: !isArchive && createAction && { ...createAction, label: `Create first ${kind}` },
        secondaryAction: !isArchive && importAction,
      }}
    />
  );
}
