import { SpendType, type Entity } from '../../../api/generated/api.schemas';
import { useListMemberOptions } from '../../../api/generated/members';
import { ChipGroup, FieldTrigger, FilterSheet, PeriodSheet, SelectField, Switch } from '../../../components';
import { SPEND_TYPES } from '../../../components/spend';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatDateRange } from '../../../utils/dates';
import { parseDateRange, parseEnumValue } from '../../../utils/routeParams';
import { useCanViewAllSpend } from '../../spend/spendOptions';
import type { InboxFilters } from '../routes';

export const NO_FILTERS: InboxFilters = {
  entityId: undefined,
  type: undefined,
  requesterId: undefined,
  from: undefined,
  to: undefined,
  flagged: undefined,
};

const TYPE_OPTIONS = Object.values(SpendType).map(value => ({ value, label: SPEND_TYPES[value].label }));

/** Drops what the URL holds but the list cannot use. */
export function parseFilters(params: InboxFilters, entities: readonly Entity[]) {
  const range = parseDateRange(params);
  return {
    entityId: entities.find(({ id }) => id === params.entityId)?.id,
    type: parseEnumValue(SpendType, params.type),
    requesterId: params.requesterId,
    from: range?.from,
    to: range?.to,
    flagged: params.flagged === 'true' ? params.flagged : undefined,
  };
}

export function countFilters({ entityId, type, requesterId, from, flagged }: InboxFilters): number {
  return [entityId, type, requesterId, from, flagged].filter(Boolean).length;
}

function FilterFields({ draft, onChange }: { draft: InboxFilters; onChange: (changes: InboxFilters) => void }) {
  const { orgId, entities, groupFiscalStartMonth } = useOrganization();
  const canViewAll = useCanViewAllSpend();
  const members = useListMemberOptions(orgId, undefined, { query: { enabled: canViewAll } }).data?.items ?? [];
  const periodSheet = useDisclosure();
  const range = parseDateRange(draft);
  return (
    <>
      {entities.length > 1 && (
        <ChipGroup
          label="Entity"
          options={entities.map(({ id, name }) => ({ value: id, label: name }))}
          value={draft.entityId}
          onChange={entityId => onChange({ entityId })}
        />
      )}
      <ChipGroup<string> label="Type" options={TYPE_OPTIONS} value={draft.type} onChange={type => onChange({ type })} />
      {canViewAll && (
        <SelectField
          label="Requested by"
          options={[
            { value: '', label: 'Anyone' },
            ...members.map(({ userId, name }) => ({ value: userId, label: name })),
          ]}
          value={draft.requesterId ?? ''}
          onChange={requesterId => onChange({ requesterId: requesterId || undefined })}
        />
      )}
      <FieldTrigger
        label="Period"
        valueLabel={range ? formatDateRange(range) : 'All dates'}
        onPress={periodSheet.open}
      />
      <PeriodSheet
        value={range}
        fiscalStartMonth={groupFiscalStartMonth}
        onChange={onChange}
        onClear={() => onChange({ from: undefined, to: undefined })}
        {...periodSheet.props}
      />
      <Switch
        label="Only with warnings"
        description="Duplicates, splits, receipts, caps and budgets"
        value={Boolean(draft.flagged)}
        onChange={isOn => onChange({ flagged: isOn ? 'true' : undefined })}
      />
    </>
  );
}

interface InboxFilterSheetProps {
  isOpen: boolean;
  value: InboxFilters;
  onChange: (filters: InboxFilters) => void;
  onClose: () => void;
}

export function InboxFilterSheet(props: InboxFilterSheetProps) {
  return (
    <FilterSheet {...props} defaultValue={NO_FILTERS}>
      {(draft, updateDraft) => <FilterFields draft={draft} onChange={updateDraft} />}
    </FilterSheet>
  );
}
