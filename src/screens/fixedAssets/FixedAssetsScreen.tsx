import { View } from 'react-native';
import { FixedAssetStatus, type FixedAsset, type FixedAssetCounts, type Report } from '../../api/generated/api.schemas';
import {
  getListFixedAssetsQueryKey,
  listFixedAssets,
  useCountFixedAssets,
  useGetFixedAssetRollForward,
} from '../../api/generated/fixed-assets';
import { Banner, ListScreen, SegmentedTabs, TotalBar, useListQuery } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatMoney, isZero } from '../../utils/money';
import { parseEnumValue } from '../../utils/routeParams';
import { formatCount } from '../../utils/text';
import { useImportAction } from '../imports/useImportAction';
import { useRunAction } from './depreciation/useRunAction';
import { useAssetList } from './useAssetList';
import { useNewAssetAction } from './useNewAssetAction';

function AttentionBanners({ counts, report }: { counts: FixedAssetCounts; report: Report | undefined }) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const runAction = useRunAction();
  const { overdueCount, unregisteredLineCount } = counts;
  const listsBillLines = unregisteredLineCount > 0 && canOpenRoute('AssetBillLines');
  const hasAssets = counts.activeCount > 0;
  return (
    <View>
      {overdueCount > 0 && (
        <Banner
          tone="warning"
          icon="calendar-clock-outline"
          message={`Depreciation is due on ${formatCount(overdueCount, 'asset')}.`}
          action={runAction ? { label: 'Preview', onPress: runAction.onPress } : undefined}
        />
      )}
      {listsBillLines && (
        <Banner
          icon="clipboard-text-outline"
          message={`${formatCount(unregisteredLineCount, 'bill line is', 'bill lines are')} not in the register.`}
          action={{ label: 'Review', onPress: () => navigation.navigate('AssetBillLines') }}
        />
      )}
      {!listsBillLines && hasAssets && report && !isZero(report.totals.ledgerDifference) && (
        <Banner
          tone="warning"
          message={`The ledger differs from the register by ${formatMoney(
            report.totals.ledgerDifference,
            report.currency,
          )}.`}
          action={{ label: 'Compare', onPress: () => navigation.navigate('FixedAssetRollForward') }}
        />
      )}
    </View>
  );
}

function RegisterTotalBar({ report: { totals, currency } }: { report: Report }) {
  const breakdown = [
    { label: 'Cost', value: formatMoney(totals.cost, currency) },
    { label: 'Accumulated depreciation', value: formatMoney(totals.accumulated, currency) },
  ];
  return <TotalBar label="Book value today" value={formatMoney(totals.bookValue, currency)} breakdown={breakdown} />;
}

export default function FixedAssetsScreen({ route, navigation }: RouteProps<'FixedAssets'>) {
  const { orgId, entityParam, entity } = useEntityScope();
  const search = useSearch();
  const status = parseEnumValue(FixedAssetStatus, route.params?.status) ?? 'active';
  const params = { entity: entityParam, status, search: search.term };
  const query = useListQuery({
    queryKey: getListFixedAssetsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listFixedAssets(orgId, { ...params, cursor }, undefined, signal),
  });
  const counts = useCountFixedAssets(orgId, { entity: entityParam }).data;
  const report = useGetFixedAssetRollForward(orgId, { entity: entityParam }).data;
  const newAction = useNewAssetAction();
  const runAction = useRunAction();
  const importAction = useImportAction('fixed-assets', 'Import a register', entity?.id);
  const canUseBills = useHasPermission('bills.view') && Boolean(newAction);
  const hasAssets = counts !== undefined && counts.activeCount + counts.disposedCount + counts.voidCount > 0;
  const tabs = [
    { value: 'active', label: 'In use', count: counts?.activeCount },
    { value: 'disposed', label: 'Disposed', count: counts?.disposedCount },
    { value: 'void', label: 'Void', count: counts?.voidCount },
  ];
  return (
    <ListScreen
      {...useAssetList()}
      title="Fixed assets"
      query={query}
      getKey={(asset: FixedAsset) => asset.id}
      onPressItem={({ id }) => navigation.navigate('FixedAsset', { id })}
      actions={[newAction && { ...newAction, isPrimary: true }]}
      menuActions={[
        runAction,
        canUseBills && {
          label: 'Create from a bill',
          icon: 'clipboard-text-outline',
          onPress: () => navigation.navigate('AssetBillLines'),
        },
        importAction,
        { label: 'Roll-forward', icon: 'table', onPress: () => navigation.navigate('FixedAssetRollForward') },
        {
          label: 'Register at a date',
          icon: 'file-chart-outline',
          onPress: () => navigation.navigate('FixedAssetRegister'),
        },
      ]}
      header={
        <>
          {hasAssets && (
            <SegmentedTabs tabs={tabs} value={status} onChange={value => navigation.setParams({ status: value })} />
          )}
          {counts && <AttentionBanners counts={counts} report={report} />}
        </>
      }
      footer={report && status === 'active' && !search.term && <RegisterTotalBar report={report} />}
      search={search}
      searchPlaceholder="Search name, number or tag"
      onClearFilters={status !== 'active' && (() => navigation.setParams({ status: undefined }))}
      empty={{
        icon: 'truck-outline',
        title: hasAssets ? 'No assets in use' : 'No fixed assets yet',
        message: 'Register equipment, vehicles and furniture, and their cost is spread over the months you use them.',
        action: newAction && { ...newAction, icon: undefined, label: hasAssets ? 'New asset' : 'Create first asset' },
        secondaryAction: importAction,
      }}
    />
  );
}
