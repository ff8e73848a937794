import type { RateQuote, Revaluation } from '../../api/generated/api.schemas';
import { Banner } from '../../components';
import { RateSheet } from '../../components/records';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { formatDate } from '../../utils/dates';
import { isDateClosed } from '../../utils/periods';

/** Warns that `rate` predates the month's end, while a closing rate can still be entered. */
export function PriorRateBanner({ rate, revaluation }: { rate: RateQuote; revaluation: Revaluation }) {
  const { base, quote } = rate;
  const { entityId, date } = revaluation;
  const { entity, today } = useEntityScope(entityId);
  const canEnter = useHasPermission('currencies.edit');
  const sheet = useDisclosure();
  if (date > today || (entity && isDateClosed(date, entity))) {
    return null;
  }
  return (
    <>
      <Banner
        isInset
        tone="warning"
        message={`There is no ${base} to ${quote} rate for ${formatDate(date)}. Closing the month freezes its rates.`}
        action={canEnter ? { label: 'Enter rate', onPress: sheet.open } : undefined}
      />
      {sheet.isOpen && <RateSheet initialValues={{ base, quote, date }} onClose={sheet.close} />}
    </>
  );
}
