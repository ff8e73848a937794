import { SpendStatus, SpendType, type ListSpendRequestsParams } from '../../../api/generated/api.schemas';
import { useGetSpendSummary } from '../../../api/generated/spend';
import {
  Banner,
  ChipGroup,
  ContextSelect,
  ContextStrip,
  FilterSheet,
  SegmentedTabs,
  Switch,
} from '../../../components';
import { SPEND_TYPES } from '../../../components/spend';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useIsWide } from '../../../hooks/useIsWide';
import { useHasPermission } from '../../../hooks/useOrganization';
import { formatDate, isIsoDate } from '../../../utils/dates';
import { getPeriodPresets } from '../../../utils/periods';
import { parseEnumValue } from '../../../utils/routeParams';
import type { SpendListParams } from '../routes';
import { useCanViewAllSpend } from '../spendOptions';

export const NO_SHEET_FILTERS: SpendListParams = {
  type: undefined,
  from: undefined,
  to: undefined,
  flagged: undefined,
  entityId: undefined,
};

const VIEW_OPTIONS = [
  { value: 'mine', label: 'My requests' },
  { value: 'all', label: "Everyone's requests" },
];

const TYPE_OPTIONS = Object.entries(SPEND_TYPES).map(([value, { label, icon }]) => ({ value, label, icon }));

/** A member who can see everyone's requests starts with them. */
export function useShowsEveryone({ view }: SpendListParams): boolean {
  return useCanViewAllSpend() && view !== 'mine';
}

export function toListParams(filters: SpendListParams, showsEveryone: boolean): Partial<ListSpendRequestsParams> {
  return {
    view: showsEveryone ? 'all' : 'mine',
    status: parseEnumValue(SpendStatus, filters.status),
    type: parseEnumValue(SpendType, filters.type),
    isFlagged: filters.flagged === 'true' || undefined,
    from: isIsoDate(filters.from ?? '') ? filters.from : undefined,
    to: isIsoDate(filters.to ?? '') ? filters.to : undefined,
  };
}

export function countSheetFilters({ type, from, to, flagged, entityId }: SpendListParams): number {
  return [type, from ?? to, flagged, entityId].filter(Boolean).length;
}

interface FilterProps {
  filters: SpendListParams;
  onChange: (changes: SpendListParams) => void;
}

export function SpendFilterBar({ filters, onChange }: FilterProps) {
  const { orgId, entityParam } = useEntityScope(filters.entityId);
  const isWide = useIsWide();
  const canCreate = useHasPermission('spend.create');
  const canChooseView = useCanViewAllSpend() && canCreate;
  const showsEveryone = useShowsEveryone(filters);
  const summary = useGetSpendSummary(orgId, { entity: entityParam }).data;
  // The summary counts the member's own requests. Only drafts are theirs alone in either view.
  const ownSummary = showsEveryone ? undefined : summary;
  const tabs = (
    <SegmentedTabs
      isInset={isWide && canChooseView}
      tabs={[
        { value: '', label: 'All' },
        ...(canCreate ? [{ value: 'draft', label: 'Drafts', count: summary?.ownDraftCount }] : []),
        { value: 'submitted', label: 'Waiting', count: ownSummary?.ownSubmittedCount },
        { value: 'changes_requested', label: 'Sent back', count: ownSummary?.ownChangesRequestedCount },
        { value: 'approved', label: 'Approved' },
        { value: 'paid', label: 'Paid' },
        { value: 'rejected', label: 'Rejected' },
      ]}
      value={filters.status ?? ''}
      onChange={status => onChange({ status: status || undefined })}
    />
  );
  if (!canChooseView) {
    return tabs;
  }
  return (
    <>
      <ContextStrip trailing={tabs}>
        <ContextSelect
          icon={showsEveryone ? 'account-group-outline' : 'account-outline'}
          title="Show"
          options={VIEW_OPTIONS}
          value={showsEveryone ? 'all' : 'mine'}
          onChange={view => onChange({ view })}
        />
      </ContextStrip>
      {!isWide && tabs}
    </>
  );
}

/** Names the limits that a link from another screen set, which the filter sheet has no control for. */
export function LinkedFilterBanner({ filters: { entityId, from, to = '' }, onChange }: FilterProps) {
  const { name } = useEntityScope(entityId);
  const limits = [entityId && `of ${name}`, !from && isIsoDate(to) && `up to ${formatDate(to)}`].filter(Boolean);
  const clearAction = { label: 'Show all', onPress: () => onChange(NO_SHEET_FILTERS) };
  return (
    limits.length > 0 && <Banner icon="filter-variant" message={`Requests ${limits.join(', ')}`} action={clearAction} />
  );
}

export function SpendFilterSheet({ filters, ...sheetProps }: FilterProps & { isOpen: boolean; onClose: () => void }) {
  const { fiscalStartMonth, today } = useEntityScope();
  const presets = getPeriodPresets(fiscalStartMonth, today);
  return (
    <FilterSheet {...sheetProps} value={filters} defaultValue={NO_SHEET_FILTERS}>
      {(draft, updateDraft) => (
        <>
          <ChipGroup label="Type" options={TYPE_OPTIONS} value={draft.type} onChange={type => updateDraft({ type })} />
          <ChipGroup
            label="Date"
            options={presets.map(({ label }) => ({ value: label, label }))}
            value={presets.find(({ from, to }) => from === draft.from && to === draft.to)?.label}
            onChange={label => {
              const preset = presets.find(candidate => candidate.label === label);
              updateDraft({ from: preset?.from, to: preset?.to });
            }}
          />
          <Switch
            label="Only requests with a warning"
            value={draft.flagged === 'true'}
            onChange={isFlagged => updateDraft({ flagged: isFlagged ? 'true' : undefined })}
          />
        </>
      )}
    </FilterSheet>
  );
}
