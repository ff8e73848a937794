import { View } from 'react-native';
import { z } from 'zod';
import type { Kpi, KpiInput, KpiList } from '../../../api/generated/api.schemas';
import { updateKpis } from '../../../api/generated/command-center';
import {
  createAmountSchema,
  FactList,
  FormAmountField,
  FormRow,
  FormSelectField,
  FormSheet,
  LineChart,
  showToast,
  Text,
  useZodForm,
  type ChartSeries,
} from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatDate, formatDateRange, formatShortMonth } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { formatKpiValue, getKpiDefinition, toKpiChoice, UNIT_SUFFIXES } from './kpiDisplay';

const DIRECTION_OPTIONS = [
  { value: 'floor', label: 'At least' },
  { value: 'ceiling', label: 'At most' },
];

const schema = z.object({
  direction: z.string(),
  target: createAmountSchema({ isOptional: true, sign: 'any', maxDecimals: 2 }),
});

function KpiChart({ kpi, currency }: { kpi: Kpi; currency: string }) {
  const { label, unit } = getKpiDefinition(kpi);
  const { trend, target } = kpi;
  if (trend.filter(point => point.value != null).length < 2) {
    return null;
  }
  const series: ChartSeries[] = [{ label, values: trend.map(point => point.value ?? null) }];
  if (target != null) {
    series.push({ label: 'Target', color: 'success', isDashed: true, values: trend.map(() => target) });
  }
  return (
    <LineChart
      label={`${label} by month`}
      height={140}
      categories={trend.map(point => formatShortMonth(point.month))}
      series={series}
      formatValue={value => formatKpiValue(value, unit, currency)}
    />
  );
}

/** How a KPI is calculated, with links to the statements, and its target. It is open while mounted. */
export function KpiSheet({ kpi, list, onClose }: { kpi: Kpi; list: KpiList; onClose: () => void }) {
  const navigation = useAppNavigation();
  const { orgId, entityParam, name } = useEntityScope();
  const { label, formula, unit, missingReason } = getKpiDefinition(kpi);
  const { currency } = list;
  const form = useZodForm(schema, { direction: kpi.isLowerBetter ? 'ceiling' : 'floor', target: kpi.target ?? '' });

  async function saveTarget({ direction, target }: z.output<typeof schema>) {
    const changedKpi = { ...kpi, target: target || null, isLowerBetter: direction === 'ceiling' };
    const items = list.items.map(item => toKpiChoice(item === kpi ? changedKpi : item));
    await updateKpis(orgId, { items }, { entity: entityParam });
    showToast(target ? 'The target was saved.' : 'The target was removed.');
  }

  function describeInput({ label: inputLabel, amount, statement, range }: KpiInput) {
    const isBalance = statement === 'balance_sheet';
    return {
      label: `${inputLabel}, ${isBalance ? formatDate(range.to) : formatDateRange(range)}`,
      value: formatMoney(amount, currency),
      onPress: () => {
        onClose();
        navigation.push(isBalance ? 'BalanceSheet' : 'ProfitAndLoss', range);
      },
    };
  }

  const { source, cell } = kpi;
  const reportFact = source.type === 'custom' &&
    cell && {
      label: 'Report',
      value: cell.reportName,
      onPress: () => {
        onClose();
        navigation.push('CustomReport', { id: source.reportId, ...cell.range });
      },
    };
  return (
    <FormSheet
      title={label}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Save target', onSubmit: saveTarget }]}
    >
      <View>
        <Text variant="display">{kpi.value == null ? missingReason : formatKpiValue(kpi.value, unit, currency)}</Text>
        <Text variant="secondary">{formula}.</Text>
      </View>
      <KpiChart kpi={kpi} currency={currency} />
      <FactList facts={[...kpi.inputs.map(describeInput), reportFact]} />
      <FormRow>
        <FormSelectField control={form.control} name="direction" label="Aim for" options={DIRECTION_OPTIONS} />
        <FormAmountField
          control={form.control}
          name="target"
          label="Target"
          hint={`Only you see it, and only for ${name}`}
          isOptional
          allowsNegative
          {...(unit === 'amount'
            ? { currency }
            : { maxDecimals: 2, trailing: UNIT_SUFFIXES[unit].trim() || undefined })}
        />
      </FormRow>
    </FormSheet>
  );
}
