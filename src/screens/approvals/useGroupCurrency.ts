import { useEntityScope } from '../../hooks/useEntityScope';
import { CONSOLIDATED } from '../../store/sessionStore';

/** The currency of approval limits, policy amounts and the inbox total. */
export function useGroupCurrency(): string {
  return useEntityScope(CONSOLIDATED).currency;
}
