import { z } from 'zod';
import { getErrorMessage, isApiError } from '../../api/ApiError';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHasPermission } from '../../hooks/useOrganization';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { EmptyState } from '../feedback/EmptyState';
import type { Action } from '../primitives/Button';
import { RateSheet } from '../records/RateSheet';

const missingRateSchema = z.object({ base: z.string(), quote: z.string(), date: z.string() });

export function isMissingRateError(error: unknown): boolean {
  return isApiError(error) && error.code === 'rate_missing';
}

export function useOpenCurrenciesAction(): Action | false {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const onPress = () => navigation.push('Currencies');
  return canOpenRoute('Currencies') && { label: 'Open Currencies', variant: 'primary', onPress };
}

/** Stands in for figures that cannot be converted, and offers to enter the rate that `error` names. */
export function MissingRateState({ error }: { error: unknown }) {
  const rateSheet = useDisclosure();
  const openAction = useOpenCurrenciesAction();
  const missingRate = isApiError(error) ? missingRateSchema.safeParse(error.details).data : undefined;
  const canEnter = useHasPermission('currencies.edit') && missingRate !== undefined;
  return (
    <>
      <EmptyState
        icon="swap-horizontal"
        tone="warning"
        title="An exchange rate is missing"
        message={getErrorMessage(error)}
        action={canEnter ? { label: 'Enter the rate', needsConnection: true, onPress: rateSheet.open } : openAction}
        secondaryAction={canEnter && openAction && { ...openAction, variant: 'text' }}
      />
      {rateSheet.isOpen && missingRate && <RateSheet initialValues={missingRate} onClose={rateSheet.close} />}
    </>
  );
}
