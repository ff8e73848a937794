import { subDays } from 'date-fns';
import type { AuditFilterOptions } from '../../api/generated/api.schemas';
import { useGetAuditFilterOptions } from '../../api/generated/audit';
import { ContextItem, FilterSheet, PeriodSheet, QueryBoundary, SelectField, type Option } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEntityScope } from '../../hooks/useEntityScope';
import { formatDateRange, getToday, toDate, toIsoDate } from '../../utils/dates';
import { getPeriodPresets, type PeriodPreset } from '../../utils/periods';
import type { AuditFilters } from './routes';

/** The value of an option that lifts its filter. */
export const NO_FILTER = '';

export interface FilterControlProps {
  filters: AuditFilters;
  onChange: (changes: AuditFilters) => void;
}

interface FilterField {
  key: 'userId' | 'recordType' | 'action';
  label: string;
  options: Option[];
}

function listFilterFields(values: AuditFilterOptions | undefined): FilterField[] {
  const { members = [], recordTypes = [], actions = [] } = values ?? {};
  const people = members.map(({ userId, name }) => ({ value: userId, label: name }));
  return [
    { key: 'userId', label: 'Member', options: [{ value: NO_FILTER, label: 'Everyone' }, ...people] },
    { key: 'recordType', label: 'Record type', options: [{ value: NO_FILTER, label: 'All records' }, ...recordTypes] },
    { key: 'action', label: 'Action', options: [{ value: NO_FILTER, label: 'All actions' }, ...actions] },
  ];
}

/** The member, record type and action, as one item of the context strip. */
export function EventFilterControl({ filters, onChange }: FilterControlProps) {
  const query = useGetAuditFilterOptions(useEntityScope().orgId);
  const sheet = useDisclosure();
  const fields = listFilterFields(query.data);
  const { userId, recordType, action } = filters;
  const labels = fields
    .filter(({ key }) => key !== 'action' || action)
    .map(
      ({ key, label, options }) => options.find(({ value }) => value === (filters[key] ?? NO_FILTER))?.label ?? label,
    );
  return (
    <>
      <ContextItem icon="filter-variant" title="Filter" label={labels.join(' · ')} onPress={sheet.open} />
      <FilterSheet<AuditFilters>
        value={{ userId, recordType, action }}
        defaultValue={{ userId: undefined, recordType: undefined, action: undefined }}
        onChange={onChange}
        {...sheet.props}
      >
        {(draft, updateDraft) => (
          <QueryBoundary query={query} isCompact>
            {() =>
              fields.map(({ key, label, options }) => (
                <SelectField
                  key={key}
                  label={label}
                  options={options}
                  value={draft[key] ?? NO_FILTER}
                  onChange={value => updateDraft({ [key]: value || undefined })}
                />
              ))
            }
          </QueryBoundary>
        )}
      </FilterSheet>
    </>
  );
}

function listPresets(fiscalStartMonth: number): PeriodPreset[] {
  const to = getToday();
  const getRecentDays = (label: string, dayCount: number) => ({
    label,
    from: toIsoDate(subDays(toDate(to), dayCount - 1)),
    to,
  });
  const recentDays = [getRecentDays('Today', 1), getRecentDays('Last 7 days', 7), getRecentDays('Last 30 days', 30)];
  const isNew = (preset: PeriodPreset) => recentDays.every(({ label }) => label !== preset.label);
  return [...recentDays, ...getPeriodPresets(fiscalStartMonth, to).filter(isNew)];
}

export function DateFilterControl({ filters: { from, to }, onChange }: FilterControlProps) {
  const { fiscalStartMonth } = useEntityScope();
  const sheet = useDisclosure();
  const presets = listPresets(fiscalStartMonth);
  const range = from && to ? { from, to } : undefined;
  const preset = presets.find(item => item.from === from && item.to === to);
  const label = preset?.label ?? (range ? formatDateRange(range) : 'All dates');
  return (
    <>
      <ContextItem icon="calendar-blank-outline" title="Period" label={label} onPress={sheet.open} />
      <PeriodSheet
        value={range}
        presets={presets}
        fiscalStartMonth={fiscalStartMonth}
        onChange={onChange}
        onClear={() => onChange({ from: undefined, to: undefined })}
        {...sheet.props}
      />
    </>
  );
}
