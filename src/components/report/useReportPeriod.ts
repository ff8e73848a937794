import { useEntityScope } from '../../hooks/useEntityScope';
import { useReportDate } from '../../hooks/useReportDate';
import { isIsoDate, type DateRange } from '../../utils/dates';
import { getYearToDate } from '../../utils/periods';

/** The dates in a report's URL. Missing or invalid ones default to the fiscal year to date of `entityId`, or of the selected entity. */
export function useReportPeriod(params: Partial<DateRange> | undefined, entityId?: string): DateRange {
  const { fiscalStartMonth } = useEntityScope(entityId);
  const reportDate = useReportDate(entityId);
  const to = params?.to && isIsoDate(params.to) ? params.to : reportDate;
  const { from } = params ?? {};
  return from && isIsoDate(from) && from <= to ? { from, to } : getYearToDate(to, fiscalStartMonth);
}
