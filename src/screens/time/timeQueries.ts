import { useGetTimeOptions, useGetTimesheet } from '../../api/generated/time';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import { useCanOpenRoute } from '../../navigation/useAppNavigation';
import { listWeekDates } from './timeDisplay';

export function useCanViewAllTime(): boolean {
  return useOrganization().permissions.some(key => key === 'time.view' || key === 'time.manage');
}

/** The week that contains `date`. Every day of a week shares one cached response. */
export function useWeekQuery(date: string, userId?: string) {
  const { orgId, entityParam } = useEntityScope();
  return useGetTimesheet(orgId, { entity: entityParam, date: listWeekDates(date)[0], userId });
}

/**
 * The jobs and rate rules of all entities, so that one cached response serves the form offline whichever entity is
 * selected. The screens that lead to the form call it to fill that cache.
 */
export function useTimeOptionsQuery(userId?: string) {
  const canEnterTime = useCanOpenRoute()('NewTimeEntry');
  return useGetTimeOptions(useOrganization().orgId, { userId }, { query: { enabled: canEnterTime } });
}
