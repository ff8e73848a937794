import type { CloseRequest, Period } from '../../../src/api/generated/api.schemas';
import { listDemoMonths } from '../calendar';
import { forEachEntity } from '../context';

export const OPEN_MONTH_COUNT = 2;

export const closePeriods = forEachEntity(async ({ members, today }, entity) => {
  for (const month of listDemoMonths(today).slice(0, -OPEN_MONTH_COUNT)) {
    await members.admin.api.post<Period, CloseRequest>(`/periods/${month.period}/close`, {
      entityId: entity.id,
      // The demo's older months have no bank reconciliations.
      confirmNotReady: true,
    });
  }
});
