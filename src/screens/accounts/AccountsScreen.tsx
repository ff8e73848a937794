import { getListAccountsQueryKey, listAccounts } from '../../api/generated/accounts';
import { AccountType, type ChartAccount } from '../../api/generated/api.schemas';
import {
  Amount,
  ContextRow,
  ContextSelect,
  ContextStrip,
  ListScreen,
  Text,
  useListQuery,
  type ColumnList,
} from '../../components';
import { formatAccountName } from '../../components/records';
import { ACCOUNT_SUBTYPES, ACCOUNT_TYPES } from '../../constants/accounts';
import { useChooseEntity } from '../../hooks/useChooseEntity';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import type { RouteProps } from '../../navigation/types';
import { isZero } from '../../utils/money';
import { parseEnumValue } from '../../utils/routeParams';
import { joinFacts } from '../../utils/text';
import { useImportAction } from '../imports/useImportAction';
import { useAccountActions } from './useAccountActions';

const PAGE_SIZE = 200;

const TYPE_OPTIONS = [
  { value: '', label: 'All types' },
  ...Object.values(AccountType).map(value => ({ value, label: ACCOUNT_TYPES[value].pluralLabel })),
];

const STATUS_OPTIONS = [
  { value: '', label: 'Active and inactive' },
  { value: 'active', label: 'Active only' },
  { value: 'inactive', label: 'Inactive only' },
];

function describeRules(account: ChartAccount): string {
  return joinFacts([
    !account.active && 'Inactive',
    account.isControl && 'Control',
    account.isIntercompany && 'Intercompany',
    account.currency && account.currency !== account.baseCurrency && `Held in ${account.currency}`,
    account.requiredDimension && `Needs a ${account.requiredDimension}`,
    account.hasChildren && 'With sub-accounts',
  ]);
}

function getTypeHeading(type: AccountType): string {
  const { pluralLabel } = ACCOUNT_TYPES[type];
  return type === 'income' || type === 'expense' ? `${pluralLabel}, fiscal year to date` : pluralLabel;
}

/** The server lists each entity's chart in turn, so under Consolidated a heading also names the entity. */
function useSectionTitle() {
  const { isConsolidated } = useEntityScope();
  const { entities } = useOrganization();
  return ({ entityId, type }: ChartAccount) =>
    joinFacts([isConsolidated && entities.find(({ id }) => id === entityId)?.name, getTypeHeading(type)]);
}

function getRowStyle({ hasChildren, active }: ChartAccount) {
  return { weight: hasChildren ? 'bold' : undefined, color: active ? undefined : 'textSecondary' } as const;
}

function useColumns(): ColumnList<ChartAccount> {
  const { isConsolidated } = useEntityScope();
  return [
    {
      key: 'name',
      title: 'Account',
      slot: 'title',
      flex: 2.5,
      render: account => <Text {...getRowStyle(account)}>{formatAccountName(account)}</Text>,
    },
    { key: 'subtype', title: 'Type', flex: 1.5, render: account => ACCOUNT_SUBTYPES[account.subtype].label },
    { key: 'rules', title: 'Notes', flex: 1.5, render: describeRules },
    {
      key: 'balance',
      title: 'Balance',
      slot: 'amount',
      width: 160,
      render: account => (
        <Amount
          {...getRowStyle(account)}
          {...(isZero(account.totalBalance) && { color: 'textSecondary', weight: 'regular' })}
          value={account.totalBalance}
          currency={account.baseCurrency}
          showsSymbol={isConsolidated}
          side="balance"
        />
      ),
    },
  ];
}

export default function AccountsScreen({ route, navigation }: RouteProps<'Accounts'>) {
  const { orgId, entityParam } = useEntityScope();
  const chooseEntity = useChooseEntity();
  const importAction = useImportAction('accounts', 'Import accounts');
  const { getAccountActions, dialogs } = useAccountActions();
  const canOpenLedger = useHasPermission('journals.view');
  const canEdit = useHasPermission('accounts.edit');
  const search = useSearch();
  const type = parseEnumValue(AccountType, route.params?.type);
  const status = route.params?.status ?? '';
  const active = status === '' ? undefined : status !== 'inactive';
  const params = { entity: entityParam, search: search.term, type, active, limit: PAGE_SIZE };
  const query = useListQuery({
    queryKey: getListAccountsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listAccounts(orgId, { ...params, cursor }, undefined, signal),
  });
  const createAction = useHasPermission('accounts.create') && {
    needsConnection: true,
    onPress: () => chooseEntity(entity => navigation.navigate('NewAccount', { entityId: entity.id })),
  };
  return (
    <ListScreen
      title="Chart of accounts"
      actions={[createAction && { ...createAction, label: 'New account', icon: 'plus', isPrimary: true }]}
      menuActions={[importAction]}
      header={
        <ContextStrip>
          <ContextRow>
            <ContextSelect
              icon="shape-outline"
              title="Type"
              options={TYPE_OPTIONS}
              value={type ?? ''}
              onChange={value => navigation.setParams({ type: value || undefined })}
            />
            <ContextSelect
              icon="filter-variant"
              title="Status"
              options={STATUS_OPTIONS}
              value={status}
              onChange={value => navigation.setParams({ status: value || undefined })}
            />
          </ContextRow>
        </ContextStrip>
      }
      query={query}
      columns={useColumns()}
      getKey={account => account.id}
      getSectionTitle={useSectionTitle()}
      getIndentLevel={account => (search.term ? 0 : account.level)}
      getItemLabel={formatAccountName}
      getItemActions={canEdit ? getAccountActions : undefined}
      search={search}
      searchPlaceholder="Search code or name"
      onClearFilters={Boolean(type || status) && (() => navigation.setParams({ type: undefined, status: undefined }))}
      onPressItem={
        canOpenLedger
          ? ({ id, entityId }) => navigation.navigate('AccountLedger', { accountId: id, entityId })
          : undefined
      }
      empty={{
        icon: 'file-tree-outline',
        title: 'No accounts yet',
        action: createAction && { ...createAction, label: 'Create first account' },
        secondaryAction: importAction,
      }}
    >
      {dialogs}
    </ListScreen>
  );
}
