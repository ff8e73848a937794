import { useQueryClient } from '@tanstack/react-query';
import type { ProfitDimension } from '../../../api/generated/api.schemas';
import { getGetProfitabilityQueryOptions } from '../../../api/generated/profitability';
import { ActionRow, Section, PickerField, SelectField, Sheet, type PickerSource } from '../../../components';
import type { SheetVisibility } from '../../../components/sheets/sheetTypes';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useIsWide } from '../../../hooks/useIsWide';
import { matchesSearch } from '../../../utils/text';
import { NO_FILTERS } from '../settings';
import { COMPARISON_OPTIONS, DIMENSION_NAMES, DIMENSIONS, NO_COMPARISON, TOTAL_KEY } from '../vocabulary';
import { AllocationFields } from './AllocationSheet';
import type { FilterLabelProps } from './FilterChips';

const MAX_OPTION_COUNT = 50;
const OPTION_STALE_TIME_MS = 30_000;

/** Offers the rows of the dimension's own ranking, which are merged across entities and have figures. */
function FilterField({ dimension, settings, onChange, labels }: FilterLabelProps & { dimension: ProfitDimension }) {
  const queryClient = useQueryClient();
  const { label, plural, filterName } = DIMENSIONS[dimension];
  const params = { ...settings.selection, [filterName]: undefined, dimension };
  const ranking = getGetProfitabilityQueryOptions(settings.orgId, params);
  const source: PickerSource = {
    queryKey: [...ranking.queryKey, 'options'],
    searchOptions: async (term = '') => {
      const { rows } = await queryClient.fetchQuery({ ...ranking, staleTime: OPTION_STALE_TIME_MS });
      const matches = rows.filter(row => row.key !== TOTAL_KEY && matchesSearch(row.label, term));
      return matches.slice(0, MAX_OPTION_COUNT).map(row => ({ value: row.key, label: row.label }));
    },
  };
  const key = settings.filters[filterName];
  const valueLabel = labels?.find(filter => filter.dimension === dimension)?.label ?? '…';
  return (
    <PickerField
      label={label}
      source={source}
      placeholder={`All ${plural}`}
      clearLabel={`All ${plural}`}
      value={key ? { value: key, label: valueLabel } : null}
      onChange={option => onChange({ [filterName]: option?.value })}
    />
  );
}

/** The filters, and on a phone the choices that its context strip has no room for. */
export function OptionsSheet({ isOpen, onClose, ...props }: FilterLabelProps & SheetVisibility) {
  const { settings, onChange } = props;
  const isWide = useIsWide();
  const { isConsolidated } = useEntityScope();
  const filterFields = DIMENSION_NAMES.filter(dimension => dimension !== 'entity' || isConsolidated).map(dimension => (
    <FilterField key={dimension} dimension={dimension} {...props} />
  ));
  const footer = (
    <ActionRow
      actions={[
        settings.filterCount > 0 && {
          label: 'Clear filters',
          variant: 'secondary',
          onPress: () => onChange(NO_FILTERS),
        },
        { label: 'Done', onPress: onClose },
      ]}
    />
  );
  return (
    <Sheet title={isWide ? 'Filters' : 'Report options'} {...{ isOpen, onClose, footer }}>
      {isWide ? (
        filterFields
      ) : (
        <>
          <SelectField
            label="Comparison"
            options={COMPARISON_OPTIONS}
            value={settings.compare ?? NO_COMPARISON}
            onChange={compare => onChange({ compare })}
          />
          <Section title="Filters" icon="filter-variant">
            {filterFields}
          </Section>
          <Section title="Overhead" icon="call-split">
            <AllocationFields settings={settings} onChange={onChange} onLeave={onClose} />
          </Section>
        </>
      )}
    </Sheet>
  );
}
