import type { LookUpRateParams } from '../../api/generated/api.schemas';
import { useLookUpRate } from '../../api/generated/currencies';
import { useOrganization } from '../../hooks/useOrganization';
import { isIsoDate } from '../../utils/dates';

/** The table rate from `base` to `quote` on `date`. It sends no request for an invalid date or a single currency. */
export function useRateLookup(params: LookUpRateParams) {
  const { orgId } = useOrganization();
  const { base, quote, date } = params;
  const enabled = base !== '' && quote !== '' && base !== quote && isIsoDate(date);
  const query = useLookUpRate(orgId, params, { query: { enabled } });
  const isMissing = query.error?.status === 404;
  return { query, isMissing, tableRate: isMissing ? undefined : query.data };
}
