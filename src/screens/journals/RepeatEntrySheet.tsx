import { addMonths, endOfMonth, isLastDayOfMonth } from 'date-fns';
import type { JournalEntry } from '../../api/generated/api.schemas';
import { createRecurringJournal } from '../../api/generated/recurring';
import { NewScheduleSheet } from '../../components/schedules';
import { useOrganization } from '../../hooks/useOrganization';
import { toDate, toIsoDate } from '../../utils/dates';

export function RepeatEntrySheet({ entry, onClose }: { entry: JournalEntry; onClose: () => void }) {
  const { orgId } = useOrganization();
  const date = toDate(entry.date);
  const nextMonth = addMonths(date, 1);
  return (
    <NewScheduleSheet
      title={`Repeat ${entry.label}`}
      defaultStartDate={toIsoDate(isLastDayOfMonth(date) ? endOfMonth(nextMonth) : nextMonth)}
      onCreate={schedule => createRecurringJournal(orgId, { ...schedule, templateId: entry.id })}
      onClose={onClose}
    />
  );
}
