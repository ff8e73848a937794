import { getErrorMessage, isApiError } from '../../api/ApiError';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { EmptyState } from '../feedback/EmptyState';
import type { Action } from '../primitives/Button';

export function isMissingRateError(error: unknown): boolean {
  return isApiError(error) && error.code === 'rate_missing';
}

export function useOpenCurrenciesAction(): Action | false {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const onPress = () => navigation.push('Currencies');
  return canOpenRoute('Currencies') && { label: 'Open Currencies', variant: 'primary', onPress };
}

/** Stands in for consolidated figures that cannot be translated. */
export function MissingRateState({ error }: { error: unknown }) {
  return (
    <EmptyState
      icon="swap-horizontal"
      tone="warning"
      title="An exchange rate is missing"
      message={getErrorMessage(error)}
      action={useOpenCurrenciesAction()}
    />
  );
}
