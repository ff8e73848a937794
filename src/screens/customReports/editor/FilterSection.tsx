import { useState } from 'react';
import { View } from 'react-native';
import type { CustomReportFilter, ProfitFilterLabel } from '../../../api/generated/api.schemas';
import { ActionMenu, Button, Chip, FormSection, PickerSheet, tw, type Option } from '../../../components';
import { useRecordSource } from '../../../components/records/useRecordSource';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { DIMENSIONS } from '../../profitability/vocabulary';
import { FILTER_DIMENSIONS } from '../vocabulary';

type FilterDimension = (typeof FILTER_DIMENSIONS)[number];

interface ValueSheetProps {
  dimension: FilterDimension;
  onChange: (option: Option | null) => void;
  onClose: () => void;
}

function ValueSheet({ dimension, ...props }: ValueSheetProps) {
  const source = useRecordSource({ kind: dimension, entityId: useEntityScope().entityParam, allowsCreate: false });
  return <PickerSheet isOpen title={DIMENSIONS[dimension].label} source={source} value={null} {...props} />;
}

interface FilterSectionProps {
  filters: readonly CustomReportFilter[];
  /** From the preview, which is absent while it loads or when it fails. */
  labels: readonly ProfitFilterLabel[] | undefined;
  onChange: (filters: CustomReportFilter[]) => void;
}

export function FilterSection({ filters, labels, onChange }: FilterSectionProps) {
  const dimensionMenu = useDisclosure();
  const [openDimension, setOpenDimension] = useState<FilterDimension>();
  const omitFilter = (dimension: string) => filters.filter(filter => filter.dimension !== dimension);
  const getLabel = ({ dimension, id }: CustomReportFilter) => {
    const name = labels?.find(({ key }) => key === id)?.label;
    return name ? `${DIMENSIONS[dimension].label}: ${name}` : `One ${dimension}`;
  };
  const dimensionActions = FILTER_DIMENSIONS.map(dimension => ({
    label: DIMENSIONS[dimension].label,
    icon: DIMENSIONS[dimension].icon,
    onPress: () => setOpenDimension(dimension),
  }));
  return (
    <FormSection
      title="Filters"
      icon="filter-variant"
      description="Keep only the income and expenses of a customer, job, project, product or class."
    >
      {filters.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {filters.map(filter => (
            <Chip
              key={filter.dimension}
              label={getLabel(filter)}
              onRemove={() => onChange(omitFilter(filter.dimension))}
            />
          ))}
        </View>
      )}
      <Button label="Add filter" icon="plus" variant="secondary" onPress={dimensionMenu.open} />
      <ActionMenu title="Filter by" actions={dimensionActions} {...dimensionMenu.props} />
      {openDimension && (
        <ValueSheet
          dimension={openDimension}
          onChange={option =>
            option && onChange([...omitFilter(openDimension), { dimension: openDimension, id: option.value }])
          }
          onClose={() => setOpenDimension(undefined)}
        />
      )}
    </FormSection>
  );
}
