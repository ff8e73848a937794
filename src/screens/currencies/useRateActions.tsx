import type { AppBarAction } from '../../components';
import { RateSheet } from '../../components/records';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import { RateLookupSheet } from './RateLookupSheet';

/** "Add rate" and "Look up a rate", which start from `pair`, and the sheets to render beside them. */
export function useRateActions(pair?: { base: string; quote: string }) {
  const { currency, today } = useEntityScope();
  const otherCurrency = useOrganization().entities.find(entity => entity.baseCurrency !== currency)?.baseCurrency;
  const rateSheet = useDisclosure();
  const lookupSheet = useDisclosure();
  const addAction: AppBarAction | false = useHasPermission('currencies.edit') && {
    label: 'Add rate',
    icon: 'plus',
    isPrimary: true,
    needsConnection: true,
    onPress: rateSheet.open,
  };
  const lookupAction: AppBarAction = { label: 'Look up a rate', icon: 'calculator', onPress: lookupSheet.open };
  const sheets = (
    <>
      {rateSheet.isOpen && (
        <RateSheet
          initialValues={{ base: otherCurrency, quote: currency, ...pair, date: today }}
          onClose={rateSheet.close}
        />
      )}
      {lookupSheet.isOpen && <RateLookupSheet pair={pair} onClose={lookupSheet.close} />}
    </>
  );
  return { addAction, lookupAction, sheets };
}
