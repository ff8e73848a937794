import { View } from 'react-native';
import { getAccountLedger, getGetAccountLedgerQueryKey } from '../../api/generated/accounts';
import type { AccountLedgerPage } from '../../api/generated/api.schemas';
import {
  Amount,
  Banner,
  ContextPeriod,
  ContextStrip,
  ListScreen,
  mergeClasses,
  Text,
  TotalBar,
  useListQuery,
} from '../../components';
import { formatAccountName } from '../../components/records';
import { useReportExport } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useIsWide } from '../../hooks/useIsWide';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import { useReportDate } from '../../hooks/useReportDate';
import type { RouteProps } from '../../navigation/types';
import { getYearToDate } from '../../utils/periods';
import { parseDateRange } from '../../utils/routeParams';
import { createLedgerColumns } from './ledgerColumns';
import { LedgerFilters } from './LedgerFilters';
import { useAccountActions } from './useAccountActions';

function OpeningBalance({ ledger: { totals, currency } }: { ledger: AccountLedgerPage }) {
  const isWide = useIsWide();
  return (
    <View
      style={mergeClasses(
        'min-h-10 flex-row items-center gap-3',
        !isWide && 'border-b border-border bg-background px-4',
      )}
    >
      <Text variant="secondary" style={mergeClasses(!isWide && 'flex-1')}>
        Opening balance
      </Text>
      <Amount weight="medium" value={totals.openingBalance} currency={currency} side="balance" />
    </View>
  );
}

function ClosingBalance({ ledger: { totals, currency } }: { ledger: AccountLedgerPage }) {
  return (
    <TotalBar
      label={`Closing balance ${currency}`}
      value={
        <Amount weight="medium" color="onPrimary" value={totals.closingBalance} currency={currency} side="balance" />
      }
      breakdown={[
        {
          label: 'Opening balance',
          value: <Amount value={totals.openingBalance} currency={currency} side="balance" />,
        },
        { label: 'Debits', value: <Amount value={totals.debit} currency={currency} side="debit" /> },
        { label: 'Credits', value: <Amount value={totals.credit} currency={currency} side="credit" /> },
      ]}
    />
  );
}

export default function AccountLedgerScreen({ route, navigation }: RouteProps<'AccountLedger'>) {
  const { accountId, entityId, customerId, jobId, productId, classId } = route.params;
  const { orgId, entities } = useOrganization();
  const { fiscalStartMonth, currency } = useEntityScope(entityId);
  const reportDate = useReportDate(entityId);
  const isWide = useIsWide();
  const canViewAccounts = useHasPermission('accounts.view');
  const period = parseDateRange(route.params) ?? getYearToDate(reportDate, fiscalStartMonth);
  const filters = { customerId, jobId, productId, classId };
  const params = { ...period, ...filters };
  const query = useListQuery({
    queryKey: getGetAccountLedgerQueryKey(orgId, accountId, params),
    fetchPage: (cursor, signal) => getAccountLedger(orgId, accountId, { ...params, cursor }, undefined, signal),
  });
  const ledger = query.data?.pages[0];
  const entity = entities.find(({ id }) => id === (ledger?.account.entityId ?? entityId));
  const { getAccountActions, dialogs } = useAccountActions();
  const { exportAction, exportSheet } = useReportExport({
    url: `/orgs/${orgId}/reports/account-ledger`,
    params: { account: accountId, ...params },
  });
  const openingBalance = ledger && <OpeningBalance ledger={ledger} />;
  return (
    <ListScreen
      title={ledger ? formatAccountName(ledger.account) : 'Account ledger'}
      subtitle={entity?.name}
      actions={[exportAction]}
      history={ledger && canViewAccounts && { type: 'account', id: accountId }}
      menuActions={ledger && getAccountActions(ledger.account)}
      header={
        <>
          <ContextStrip trailing={openingBalance}>
            <ContextPeriod
              value={period}
              fiscalStartMonth={entity?.fiscalStartMonth ?? fiscalStartMonth}
              onChange={range => navigation.setParams(range)}
            />
            {entity && (
              <LedgerFilters
                entityId={entity.id}
                value={filters}
                firstLine={ledger?.items[0]}
                onChange={changes => navigation.setParams(changes)}
              />
            )}
          </ContextStrip>
          {ledger?.isSummarized && <Banner message="Labor shows as totals by job and month for your role." />}
          {!isWide && openingBalance}
        </>
      }
      footer={ledger && <ClosingBalance ledger={ledger} />}
      keepsFooterWhenEmpty
      query={query}
      columns={createLedgerColumns(ledger?.currency ?? currency)}
      getKey={line => line.id}
      onPressItem={({ entryId }) => entryId && navigation.push('JournalEntry', { id: entryId })}
      empty={{
        icon: 'book-open-outline',
        tone: 'neutral',
        title: 'No entries in this period',
        message: Object.values(filters).some(Boolean)
          ? 'Choose other dates, or reset the filter.'
          : 'Choose other dates to see earlier or later entries.',
      }}
    >
      {exportSheet}
      {dialogs}
    </ListScreen>
  );
}
