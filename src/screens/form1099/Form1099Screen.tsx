import { View } from 'react-native';
import type { Form1099Payee, Form1099Readiness } from '../../api/generated/api.schemas';
import { useGetForm1099Readiness } from '../../api/generated/form1099';
import {
  Amount,
  Badge,
  Banner,
  CardGrid,
  ContextItem,
  ContextSelect,
  ContextStrip,
  KpiTile,
  ListScreen,
  mergeClasses,
  type BadgeProps,
  type ColumnList,
} from '../../components';
import { useEntityColumn } from '../../components/records';
import { useReportExport } from '../../components/report';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useIsWide } from '../../hooks/useIsWide';
import { useHasPermission } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatMoney, isZero, sumAmounts } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { ThresholdSheet } from './ThresholdSheet';

const CURRENCY = 'USD';
const YEAR_OFFSETS = [0, 1, 2, 3, 4];
/** Until April, the year being filed is the previous one. */
const LAST_FILING_MONTH = 3;

function findMissingDetails({ isTaxIdMissing, isAddressMissing }: Form1099Payee): string {
  return [isTaxIdMissing && 'tax ID', isAddressMissing && 'address'].filter(Boolean).join(' or ');
}

function getStatusBadge(payee: Form1099Payee): BadgeProps {
  const missing = findMissingDetails(payee);
  if (missing) {
    return { label: `No ${missing}`, tone: payee.isReportable ? 'danger' : 'warning' };
  }
  return payee.isReportable ? { label: 'Ready to file', tone: 'success' } : { label: 'Complete', tone: 'neutral' };
}

function useColumns(): ColumnList<Form1099Payee> {
  const describeExcluded = ({ excludedAmount }: Form1099Payee) =>
    !isZero(excludedAmount) && `${formatMoney(excludedAmount, CURRENCY)} by card or network`;
  // prettier-ignore
  return [
    { key: 'name', title: 'Payee', slot: 'title', render: payee => payee.name },
    useEntityColumn(),
    { key: 'reportable', title: 'Threshold', width: 120, render: payee => (payee.isReportable ? 'Reportable' : 'Below threshold') },
    { key: 'details', title: 'Details', slot: 'badge', width: 160, render: payee => <Badge {...getStatusBadge(payee)} /> },
    { key: 'excluded', title: 'Left out', flex: 2, render: describeExcluded },
    { key: 'amount', title: 'Paid', slot: 'amount', render: payee => <Amount value={payee.amount} currency={CURRENCY} showsSymbol /> },
  ];
}

function ReadinessSummary({
  readiness,
  onEditThreshold,
}: {
  readiness: Form1099Readiness;
  onEditThreshold?: () => void;
}) {
  const { threshold, payees, excludedEntityNames } = readiness;
  const isWide = useIsWide();
  const reportable = payees.filter(payee => payee.isReportable);
  const incompleteCount = reportable.filter(findMissingDetails).length;
  return (
    <>
      {!threshold.isConfirmed && (
        <Banner
          tone="warning"
          message={`The ${threshold.year} threshold is not confirmed. The last known figure stands in.`}
          action={onEditThreshold && { label: 'Confirm', onPress: onEditThreshold }}
        />
      )}
      {excludedEntityNames.length > 0 && (
        <Banner tone="info" message={`Only books in USD count. Left out: ${excludedEntityNames.join(', ')}`} />
      )}
      {payees.length > 0 && (
        <View style={mergeClasses(isWide ? 'px-6 pt-5' : 'px-4 py-3')}>
          <CardGrid minItemWidth={150}>
            <KpiTile
              label="To report"
              value={formatMoney(sumAmounts(reportable.map(payee => payee.amount)), CURRENCY)}
              caption={formatCount(reportable.length, 'payee')}
            />
            <KpiTile
              label="Ready to file"
              value={`${reportable.length - incompleteCount} of ${reportable.length}`}
              caption={incompleteCount > 0 ? `${incompleteCount} with missing details` : 'Nothing is missing'}
              color={incompleteCount > 0 ? 'purple' : 'green'}
            />
          </CardGrid>
        </View>
      )}
    </>
  );
}

function useYears(yearParam: string | undefined) {
  const [currentYear, month] = useEntityScope().today.split('-').map(Number);
  const defaultYear = month <= LAST_FILING_MONTH ? currentYear - 1 : currentYear;
  const options = YEAR_OFFSETS.map(offset => String(currentYear - offset)).map(value => ({ value, label: value }));
  return { year: /^\d{4}$/.test(yearParam ?? '') ? Number(yearParam) : defaultYear, options };
}

export default function Form1099Screen({ route, navigation }: RouteProps<'Form1099'>) {
  const { orgId, entityParam } = useEntityScope();
  const { year, options } = useYears(route.params?.year);
  const params = { entity: entityParam, year };
  const query = useGetForm1099Readiness(orgId, params);
  const readiness = query.data;
  const thresholdSheet = useDisclosure();
  const onEditThreshold = useHasPermission('tax_thresholds.manage') ? thresholdSheet.open : undefined;
  const { exportAction, exportSheet } = useReportExport({ url: `/orgs/${orgId}/1099/filing`, params });
  const canExport = useHasPermission('tax_ids.view') && Boolean(readiness?.payees.some(payee => payee.isReportable));
  const canOpenRoute = useCanOpenRoute();
  const addContractor = () => navigation.push('NewParty', { kind: 'contractor' });
  return (
    <ListScreen
      title="1099 readiness"
      actions={[canExport && exportAction && { ...exportAction, label: 'Export with tax IDs' }]}
      header={
        <>
          <ContextStrip>
            <ContextSelect
              icon="calendar-blank-outline"
              title="Year"
              label={`Paid in ${year}`}
              options={options}
              value={String(year)}
              onChange={value => navigation.setParams({ year: value })}
            />
            {readiness && (
              <ContextItem
                icon="target"
                title="Threshold"
                label={`Reportable from ${formatMoney(readiness.threshold.amount, CURRENCY)}`}
                onPress={onEditThreshold}
              />
            )}
          </ContextStrip>
          {readiness && <ReadinessSummary readiness={readiness} onEditThreshold={onEditThreshold} />}
        </>
      }
      query={{ ...query, data: readiness?.payees }}
      columns={useColumns()}
      getKey={payee => payee.partyId}
      onPressItem={canOpenRoute('Party') ? ({ partyId }) => navigation.push('Party', { id: partyId }) : undefined}
      empty={{
        icon: 'account-hard-hat-outline',
        title: 'Nobody is tracked for 1099',
        message: 'Add a contractor, or switch on Track for 1099-NEC for a vendor.',
        action: canOpenRoute('NewParty') && {
          label: 'Create first contractor',
          needsConnection: true,
          onPress: addContractor,
        },
      }}
    >
      {exportSheet}
      {readiness && thresholdSheet.props.isOpen && (
        <ThresholdSheet threshold={readiness.threshold} onClose={thresholdSheet.props.onClose} />
      )}
    </ListScreen>
  );
}
