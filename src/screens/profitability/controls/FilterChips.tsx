import { View } from 'react-native';
import type { ProfitFilterLabel } from '../../../api/generated/api.schemas';
import { Chip, tw } from '../../../components';
import { useGutter, useIsWide } from '../../../hooks/useIsWide';
import type { SettingsProps } from '../settings';
import { DIMENSION_NAMES, DIMENSIONS } from '../vocabulary';

export interface FilterLabelProps extends SettingsProps {
  /** From the report, which is absent while it loads or when it fails. */
  labels: readonly ProfitFilterLabel[] | undefined;
}

/** The filters in force, each removable. A wide screen shows allocation in its context strip. */
export function FilterChips({ settings, onChange, labels }: FilterLabelProps) {
  const gutter = useGutter();
  const showsAllocation = !useIsWide() && settings.isAllocated;
  if (settings.filterCount === 0 && !showsAllocation) {
    return null;
  }
  const dimensions = DIMENSION_NAMES.filter(dimension => settings.filters[DIMENSIONS[dimension].filterName]);
  return (
    <View style={[tw`flex-row flex-wrap gap-2 border-b border-border bg-surface py-2`, { paddingHorizontal: gutter }]}>
      {dimensions.map(dimension => {
        const { label, filterName } = DIMENSIONS[dimension];
        const valueLabel = labels?.find(filter => filter.dimension === dimension)?.label;
        return (
          <Chip
            key={dimension}
            label={valueLabel ? `${label}: ${valueLabel}` : `One ${label.toLowerCase()}`}
            onRemove={() => onChange({ [filterName]: undefined })}
          />
        );
      })}
      {showsAllocation && <Chip label="Overhead allocated" onRemove={() => onChange({ allocate: undefined })} />}
    </View>
  );
}
