import { ListInvoicesStatus, type DocumentSide } from '../../../api/generated/api.schemas';
import { useGetParty } from '../../../api/generated/parties';
import {
  Banner,
  ChipGroup,
  DateField,
  FilterSheet,
  FormRow,
  SegmentedTabs,
  SelectField,
  type Option,
} from '../../../components';
import { RecordPicker } from '../../../components/records';
import { CURRENCY_OPTIONS } from '../../../constants/currencies';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useHasPermission, useOrganization } from '../../../hooks/useOrganization';
import { formatDate, isIsoDate } from '../../../utils/dates';
import { parseEnumValue } from '../../../utils/routeParams';
import { joinFacts } from '../../../utils/text';
import { DOCUMENT_SIDES } from '../documentSides';
import type { DocumentListParams } from '../routes';

const STATUS_TABS = [
  { value: '', label: 'All' },
  { value: 'draft', label: 'Draft' },
  { value: 'open', label: 'Open' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'paid', label: 'Paid' },
  { value: 'void', label: 'Void' },
];

const CURRENCY_FILTER_OPTIONS = [{ value: '', label: 'Any currency' }, ...CURRENCY_OPTIONS];

export const NO_SHEET_FILTERS: DocumentListParams = {
  partyId: undefined,
  isCredit: undefined,
  currency: undefined,
  from: undefined,
  to: undefined,
};

export function parseFilters({ status, partyId, isCredit, currency, from = '', to = '' }: DocumentListParams) {
  return {
    status: parseEnumValue(ListInvoicesStatus, status),
    partyId,
    isCredit: isCredit === undefined ? undefined : isCredit === 'true',
    currency: CURRENCY_OPTIONS.find(option => option.value === currency)?.value,
    from: isIsoDate(from) ? from : undefined,
    to: isIsoDate(to) ? to : undefined,
  };
}

function listKindOptions(side: DocumentSide): Option[] {
  const { title, creditName } = DOCUMENT_SIDES[side];
  return [
    { value: 'false', label: title },
    { value: 'true', label: `${creditName}s` },
  ];
}

function usePartyOption(side: DocumentSide, partyId: string | undefined): Option | null {
  const enabled = useHasPermission('parties.view') && partyId !== undefined;
  const party = useGetParty(useOrganization().orgId, partyId ?? '', { query: { enabled } }).data;
  return partyId ? { value: partyId, label: party?.name ?? `One ${DOCUMENT_SIDES[side].partyKind}` } : null;
}

interface FilterProps {
  side: DocumentSide;
  filters: DocumentListParams;
  onChange: (changes: DocumentListParams) => void;
}

export function DocumentFilterBar({ side, filters, onChange }: FilterProps) {
  const { status, currency, from, to } = parseFilters(filters);
  const summary = joinFacts([
    usePartyOption(side, filters.partyId)?.label,
    listKindOptions(side).find(option => option.value === filters.isCredit)?.label,
    currency,
    from && `From ${formatDate(from)}`,
    to && `Up to ${formatDate(to)}`,
  ]);
  const clearAction = { label: 'Clear', onPress: () => onChange(NO_SHEET_FILTERS) };
  return (
    <>
      <SegmentedTabs
        tabs={STATUS_TABS}
        value={status ?? ''}
        onChange={next => onChange({ status: next || undefined })}
      />
      {summary !== '' && <Banner tone="neutral" icon="filter-variant" message={summary} action={clearAction} />}
    </>
  );
}

function FilterFields({ side, filters, onChange }: FilterProps) {
  const { entityParam } = useEntityScope();
  const { partyKind } = DOCUMENT_SIDES[side];
  const createDateProps = (name: 'from' | 'to') => ({
    value: filters[name] ?? '',
    onChange: (date: string) => onChange({ [name]: date || undefined }),
  });
  return (
    <>
      <ChipGroup
        label="Type"
        options={listKindOptions(side)}
        value={filters.isCredit}
        onChange={isCredit => onChange({ isCredit })}
      />
      <RecordPicker
        kind={partyKind}
        entityId={entityParam}
        filter={{ includeInactive: true }}
        allowsCreate={false}
        placeholder={`Any ${partyKind}`}
        clearLabel={`Any ${partyKind}`}
        value={usePartyOption(side, filters.partyId)}
        onChange={option => onChange({ partyId: option?.value })}
      />
      <FormRow>
        <DateField label="From" {...createDateProps('from')} />
        <DateField label="To" {...createDateProps('to')} />
      </FormRow>
      <SelectField
        label="Currency"
        options={CURRENCY_FILTER_OPTIONS}
        value={filters.currency ?? ''}
        onChange={currency => onChange({ currency: currency || undefined })}
      />
    </>
  );
}

export function DocumentFilterSheet(props: FilterProps & { isOpen: boolean; onClose: () => void }) {
  const { side, filters, ...sheetProps } = props;
  return (
    <FilterSheet {...sheetProps} value={filters} defaultValue={NO_SHEET_FILTERS}>
      {(draft, updateDraft) => <FilterFields side={side} filters={draft} onChange={updateDraft} />}
    </FilterSheet>
  );
}
