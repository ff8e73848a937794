import { SpendStatus, type Entity } from '../../../api/generated/api.schemas';
import { useGetSpendSummary } from '../../../api/generated/spend';
import { Banner, ContextSelect, ContextStrip, SegmentedTabs } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useIsWide } from '../../../hooks/useIsWide';
import { useHasPermission } from '../../../hooks/useOrganization';
import { formatDate, isIsoDate } from '../../../utils/dates';
import { parseEnumValue } from '../../../utils/routeParams';
import { parseFilters } from '../../approvals/inbox/InboxFilterSheet';
import type { SpendListParams } from '../routes';
import { useCanViewAllSpend } from '../spendOptions';

const VIEW_OPTIONS = [
  { value: 'mine', label: 'My requests' },
  { value: 'all', label: "Everyone's requests" },
];

/** A member who can see everyone's requests starts with them. */
export function useShowsEveryone({ view }: SpendListParams): boolean {
  return useCanViewAllSpend() && view !== 'mine';
}

/** A link from a close check has an end date and no start. */
function findOpenEndDate({ from, to = '' }: SpendListParams): string | undefined {
  return !from && isIsoDate(to) ? to : undefined;
}

export function toListParams(filters: SpendListParams, entities: readonly Entity[]) {
  const { type, requesterId, from, to = findOpenEndDate(filters), flagged } = parseFilters(filters, entities);
  const status = parseEnumValue(SpendStatus, filters.status);
  return { status, type, requesterId, from, to, isFlagged: flagged ? true : undefined };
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

/** Shows the end date that a link set, which the filter sheet cannot. */
export function EndDateBanner({ filters, onChange }: FilterProps) {
  const endDate = findOpenEndDate(filters);
  const clearAction = { label: 'All dates', onPress: () => onChange({ to: undefined }) };
  return endDate && <Banner icon="calendar-outline" message={`Up to ${formatDate(endDate)}`} action={clearAction} />;
}
