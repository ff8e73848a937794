import { useState } from 'react';
import { Dimension } from '../../api/generated/api.schemas';
import { ContextItem, FilterSheet, type Option } from '../../components';
import { RECORD_KINDS, RecordPicker } from '../../components/records';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { LedgerFilterParams } from './routes';

const DIMENSIONS = Object.values(Dimension);
/** The filter value for lines without that dimension. */
const UNASSIGNED = 'unassigned';

type DimensionOptions = Partial<Record<Dimension, Option | null>>;

interface LedgerFiltersProps {
  entityId: string;
  value: LedgerFilterParams;
  /** Names a filter that came from the URL. Every listed line has the filtered records. */
  firstLine: Partial<Record<Dimension, { id: string; name: string } | null>> | undefined;
  onChange: (filters: LedgerFilterParams) => void;
}

/** The context strip's item for the customer, job, product and class of a ledger. */
export function LedgerFilters({ entityId, value, firstLine, onChange }: LedgerFiltersProps) {
  const sheet = useDisclosure();
  const [chosenOptions, setChosenOptions] = useState<DimensionOptions>({});

  function getOption(kind: Dimension): Option | null {
    const id = value[`${kind}Id`];
    if (!id) {
      return null;
    }
    if (id === UNASSIGNED) {
      return { value: id, label: `No ${kind}` };
    }
    const chosenOption = chosenOptions[kind];
    return chosenOption?.value === id ? chosenOption : { value: id, label: firstLine?.[kind]?.name ?? `One ${kind}` };
  }

  function applyOptions(options: DimensionOptions) {
    setChosenOptions(options);
    onChange(Object.fromEntries(DIMENSIONS.map(kind => [`${kind}Id`, options[kind]?.value])));
  }

  const labels = DIMENSIONS.flatMap(kind => getOption(kind)?.label ?? []);
  return (
    <>
      <ContextItem
        icon="filter-variant"
        title="Filter"
        label={labels.join(' · ') || 'All lines'}
        onPress={sheet.open}
      />
      <FilterSheet<DimensionOptions>
        value={Object.fromEntries(DIMENSIONS.map(kind => [kind, getOption(kind)]))}
        defaultValue={{}}
        onChange={applyOptions}
        {...sheet.props}
      >
        {(draft, updateDraft) =>
          DIMENSIONS.map(kind => (
            <RecordPicker
              key={kind}
              kind={kind}
              entityId={entityId}
              filter={{ includeInactive: true }}
              allowsCreate={false}
              placeholder="Any"
              clearLabel={`Any ${RECORD_KINDS[kind].label.toLowerCase()}`}
              value={draft[kind]}
              onChange={option => updateDraft({ [kind]: option })}
            />
          ))
        }
      </FilterSheet>
    </>
  );
}
