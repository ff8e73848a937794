import { ContextItem, ContextPeriod, ContextSelect } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import type { Settings, SettingsProps } from '../settings';
import { COMPARISON_OPTIONS, DIMENSIONS, listDimensionOptions, NO_COMPARISON } from '../vocabulary';

export function DimensionSelect({ settings: { dimension }, onChange }: SettingsProps) {
  return (
    <ContextSelect
      icon={DIMENSIONS[dimension].icon}
      title="Profitability by"
      options={listDimensionOptions('By')}
      value={dimension}
      onChange={value => onChange({ dimension: value })}
    />
  );
}

export function PeriodSelect({ settings, onChange }: SettingsProps) {
  return (
    <ContextPeriod value={settings.period} onChange={onChange} fiscalStartMonth={useEntityScope().fiscalStartMonth} />
  );
}

/** With `isRequired`, as in What changed, there is no choice of no comparison. */
export function ComparisonSelect({ settings, onChange, isRequired }: SettingsProps & { isRequired?: boolean }) {
  return (
    <ContextSelect
      icon="compare-horizontal"
      title="Compare with"
      options={COMPARISON_OPTIONS.filter(option => !isRequired || option.value !== NO_COMPARISON)}
      value={settings.compare ?? (isRequired ? 'prior_year' : NO_COMPARISON)}
      onChange={compare => onChange({ compare })}
    />
  );
}

export function AllocationItem({ settings, onPress }: { settings: Settings; onPress: () => void }) {
  const label = settings.isAllocated ? 'Overhead allocated' : 'Overhead not allocated';
  return <ContextItem icon="call-split" title="Overhead" label={label} onPress={onPress} />;
}
