import { View } from 'react-native';
import { BankLineStatus, type BankAccountOverview } from '../../../api/generated/api.schemas';
import { useGetBankOverview } from '../../../api/generated/banking';
import { Banner, CardGrid, ListScreen, SegmentedTabs, StatTile, tw } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useGutter, useIsWide } from '../../../hooks/useIsWide';
import { useSearch } from '../../../hooks/useSearch';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/money';
import { parseEnumValue } from '../../../utils/routeParams';
import { formatBalance } from '../bankDisplay';
import { AcceptAllBanner, useAcceptAll } from '../lines/AcceptAll';
import { BankLineCard } from '../lines/BankLineCard';
import { EMPTY_LINE_STATES, useBankLines } from '../lines/useBankLines';
import { useLineActions } from '../lines/useLineActions';
import { RenameAccountSheet } from './AccountSheets';
import { useAccountActions } from './useAccountActions';

function BalanceTiles({ account }: { account: BankAccountOverview }) {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const canOpenLedger = useCanOpenRoute()('AccountLedger');
  const { id, currency, kind, statementBalance, statementDate, reconciledThrough } = account;
  return (
    <CardGrid minItemWidth={150}>
      <StatTile
        label="Ledger balance"
        value={formatBalance(account.ledgerBalance, currency, kind)}
        caption={account.ledgerAccount.name}
        onPress={
          canOpenLedger ? () => navigation.navigate('AccountLedger', { accountId: account.ledgerAccountId }) : undefined
        }
      />
      <StatTile
        label="Statement balance"
        value={statementBalance ? formatBalance(statementBalance, currency, kind) : 'Not stated'}
        caption={statementDate ? `On ${formatDate(statementDate)}` : 'Enter it when you reconcile'}
        onPress={() => navigation.navigate('BankStatements', { id })}
      />
      {isWide && <StatTile label="To match" value={formatNumber(account.unmatchedCount)} caption="Bank lines" />}
      {isWide && (
        <StatTile
          label="Reconciled through"
          value={reconciledThrough ? formatDate(reconciledThrough) : 'Never'}
          caption={account.openReconciliationId ? 'The next is in progress' : 'See all reconciliations'}
          onPress={() => navigation.navigate('BankReconciliations', { id })}
        />
      )}
    </CardGrid>
  );
}

export default function BankAccountScreen({ route: { params }, navigation }: RouteProps<'BankAccount'>) {
  const { id } = params;
  const account = useGetBankOverview(useEntityScope().orgId, id).data;
  const scope = useEntityScope(account?.entityId);
  const status = parseEnumValue(BankLineStatus, params.status) ?? 'unmatched';
  const search = useSearch();
  const { query, unambiguousCount } = useBankLines(id, { status, search: search.term });
  const { importAction, reconcileAction, sheet } = useAccountActions(account);
  const lineActions = useLineActions();
  const acceptAll = useAcceptAll(id, unambiguousCount);
  const renameSheet = useDisclosure();
  const isWide = useIsWide();
  const gutterStyle = { paddingHorizontal: useGutter() };
  const nextAction = reconcileAction && {
    ...reconcileAction,
    label: account?.openReconciliationId ? 'Continue reconciling' : 'Reconcile',
  };
  const hasNoLines = account?.hasLines === false;
  return (
    <ListScreen
      title={account?.name ?? 'Bank account'}
      subtitle={scope.name}
      history={account && { type: 'bank_account', id }}
      actions={[nextAction && { ...nextAction, isPrimary: true }, importAction]}
      menuActions={[
        {
          label: 'Reconciliations',
          icon: 'file-check-outline',
          onPress: () => navigation.navigate('BankReconciliations', { id }),
        },
        {
          label: 'Imported statements',
          icon: 'file-table-outline',
          onPress: () => navigation.navigate('BankStatements', { id }),
        },
        account?.allowedActions.includes('edit') && {
          label: 'Rename',
          icon: 'pencil-outline',
          onPress: renameSheet.open,
        },
      ]}
      header={
        <>
          {account?.feedStatus === 'error' && (
            <Banner
              tone="danger"
              message="The bank feed has stopped. Import a statement to bring in the missing lines."
              action={importAction ? { ...importAction, label: 'Import' } : undefined}
            />
          )}
          {account && (
            <View style={[tw`py-3`, gutterStyle]}>
              <BalanceTiles account={account} />
            </View>
          )}
          {!hasNoLines && (
            <SegmentedTabs
              tabs={[
                { value: 'unmatched', label: 'To match', count: account?.unmatchedCount },
                { value: 'matched', label: 'Matched' },
                { value: 'reconciled', label: 'Reconciled' },
                { value: 'excluded', label: 'Excluded' },
              ]}
              value={status}
              onChange={value => navigation.setParams({ status: value })}
            />
          )}
        </>
      }
      query={query}
      search={search}
      searchPlaceholder="Search descriptions and amounts"
      getKey={line => line.id}
      listHeader={<AcceptAllBanner acceptAll={acceptAll} />}
      renderItem={line => (
        <View style={[tw`pt-3`, gutterStyle]}>
          <BankLineCard line={line} actions={lineActions.getActions(line)} isSideBySide={isWide} />
        </View>
      )}
      empty={
        hasNoLines
          ? {
              icon: 'file-import-outline',
              title: 'No statement lines yet',
              message: 'Download a statement from your bank as CSV, Excel, OFX, QFX or camt.053, and import it here.',
              action: importAction && { label: 'Import first statement', onPress: importAction.onPress },
            }
          : { ...EMPTY_LINE_STATES[status], action: status === 'unmatched' && nextAction }
      }
    >
      {sheet}
      {lineActions.sheet}
      {acceptAll.dialog}
      {account && renameSheet.isOpen && <RenameAccountSheet account={account} onClose={renameSheet.close} />}
    </ListScreen>
  );
}
