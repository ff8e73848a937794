import { addMonths } from 'date-fns';
import type { Document } from '../../../api/generated/api.schemas';
import { createSchedule } from '../../../api/generated/recurring';
import { NewScheduleSheet } from '../../../components/schedules';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { toDate, toIsoDate } from '../../../utils/dates';
import { getKindName } from '../documentDisplay';

export function RepeatDocumentSheet({ document, onClose }: { document: Document; onClose: () => void }) {
  const { orgId, today } = useEntityScope(document.entityId);
  const nextMonth = toIsoDate(addMonths(toDate(document.date), 1));
  return (
    <NewScheduleSheet
      title={`Repeat this ${getKindName(document).toLowerCase()}`}
      defaultStartDate={nextMonth < today ? today : nextMonth}
      onCreate={schedule => createSchedule(orgId, { ...schedule, templateId: document.id })}
      onClose={onClose}
    />
  );
}
