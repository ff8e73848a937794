import { InsightBasis, type Insight } from '../../api/generated/api.schemas';
import type { BadgeProps } from '../../components';
import type { ColorName } from '../../constants/theme';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { isIsoDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { parseEnumValue } from '../../utils/routeParams';
import type { InsightPeriodParams } from './routes';

/** The request's parameters from a URL. A month or basis that cannot be shown gives way to the default. */
export function useInsightQuery({ month = '', basis }: InsightPeriodParams = {}) {
  const { entityParam, today } = useEntityScope();
  const canViewBudgets = useHasPermission('budgets.view');
  const currentMonth = today.slice(0, 7);
  return {
    entity: entityParam,
    month: isIsoDate(`${month}-01`) && month < currentMonth ? month : currentMonth,
    basis: (canViewBudgets && parseEnumValue(InsightBasis, basis)) || InsightBasis.prior_period,
  };
}

export type InsightQuery = ReturnType<typeof useInsightQuery>;

export function getEffectColor({ isFavorable }: Pick<Insight, 'isFavorable'>): ColorName {
  return isFavorable ? 'success' : 'danger';
}

export function getEffectBadge({ isFavorable }: Insight): BadgeProps {
  return isFavorable ? { label: 'Favorable', tone: 'success' } : { label: 'Unfavorable', tone: 'danger' };
}

export function formatWholeChange(change: string, currency: string): string {
  return formatMoney(change, currency, { decimals: 0, showsPlus: true });
}
