import type { FixedAsset, FixedAssetSchedule } from '../../../api/generated/api.schemas';
import { Badge, Banner, CardGrid, ChartCard, FactList, KpiTile } from '../../../components';
import { formatAccountName } from '../../../components/records';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatDate, formatMonth } from '../../../utils/dates';
import { formatMoney, isZero } from '../../../utils/money';
import { describeGain, formatLife, getAssetBadge, getDepreciatedPercent, METHOD_LABELS } from '../assetDisplay';
import { BookValueChart, ScheduleTable } from './ScheduleSections';

interface OverviewProps {
  asset: FixedAsset;
  schedule: FixedAssetSchedule;
}

function FigureTiles({ asset, schedule }: OverviewProps) {
  const format = (amount: string) => formatMoney(amount, asset.currency);
  const nextMonth = schedule.months.find(month => !month.entryId);
  const { disposalGain, disposalProceeds, depreciatedThrough } = asset;
  const bookValueCaption = depreciatedThrough ? `After ${formatMonth(depreciatedThrough)}` : 'Not depreciated yet';
  return (
    <CardGrid minItemWidth={150}>
      <KpiTile
        label="Book value"
        value={format(asset.bookValue)}
        caption={disposalGain ? 'At disposal' : bookValueCaption}
        color="green"
      />
      <KpiTile
        label="Cost"
        value={format(asset.cost)}
        caption={isZero(asset.salvage) ? 'No salvage value' : `Salvage ${format(asset.salvage)}`}
      />
      <KpiTile
        label="Depreciation"
        value={format(asset.accumulated)}
        caption={`${Math.round(getDepreciatedPercent(asset))}% charged`}
      />
      {disposalGain && disposalProceeds ? (
        <KpiTile
          {...describeGain(disposalGain, asset.currency)}
          caption={isZero(disposalProceeds) ? 'Scrapped' : `Sold for ${format(disposalProceeds)}`}
          color="purple"
        />
      ) : (
        <KpiTile
          label="Next charge"
          value={nextMonth ? format(nextMonth.charge) : 'None'}
          caption={nextMonth ? formatMonth(nextMonth.month) : 'Nothing is left to charge'}
          color="purple"
        />
      )}
    </CardGrid>
  );
}

function DetailsCard({ asset, schedule }: OverviewProps) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { bill, openingAccumulated } = schedule;
  const linkEntry = (id: string | null | undefined) =>
    id && canOpenRoute('JournalEntry') ? () => navigation.push('JournalEntry', { id }) : undefined;
  return (
    <ChartCard title="Details" icon="text-box-outline">
      <FactList
        facts={[
          { label: 'Status', value: <Badge {...getAssetBadge(asset)} /> },
          { label: 'Tag', value: asset.code },
          { label: 'Method', value: `${METHOD_LABELS[asset.method]}, ${formatLife(asset.lifeMonths)}` },
          { label: 'In service', value: formatDate(asset.inServiceDate) },
          {
            label: 'In the books since',
            value: formatDate(asset.acquisitionDate),
            onPress: linkEntry(schedule.acquisitionEntryId),
          },
          !isZero(openingAccumulated) && {
            label: 'Depreciation brought in',
            value: formatMoney(openingAccumulated, asset.currency),
          },
          bill && { label: 'Bill', value: bill.name, onPress: () => navigation.push('Bill', { id: bill.id }) },
          {
            label: 'Disposed of',
            value: asset.disposalDate && formatDate(asset.disposalDate),
            onPress: linkEntry(schedule.disposalEntryId),
          },
          { label: 'Asset account', value: formatAccountName(asset.assetAccount) },
          { label: 'Expense account', value: formatAccountName(asset.expenseAccount) },
          { label: 'Class', value: asset.class?.name },
        ]}
      />
    </ChartCard>
  );
}

export function AssetOverview(props: OverviewProps) {
  const hasMonths = props.schedule.months.length > 0;
  return (
    <>
      {props.asset.status === 'void' ? (
        <Banner isInset tone="neutral" icon="cancel" message="This asset is void, and no longer in the register." />
      ) : (
        <FigureTiles {...props} />
      )}
      <CardGrid minItemWidth={400} maxColumnCount={2}>
        {hasMonths && <BookValueChart {...props} />}
        <DetailsCard {...props} />
      </CardGrid>
      {hasMonths && <ScheduleTable {...props} />}
    </>
  );
}
