import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { Entity, NewJournalEntry } from '../../api/generated/api.schemas';
import { previewJournalEntry } from '../../api/generated/journals';
import { NOT_PERSISTED } from '../../api/queryClient';
import { Banner, TotalBar, useDeferredFormValues } from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useOrganization } from '../../hooks/useOrganization';
import { NO_VALUE } from '../../utils/money';
import { assessBalance, formatTotals, sumLines } from './entryBalance';
import { isBlankLine, journalSchema, toLineInputs, type JournalValues } from './journalForm';

/** The server's conversion of `values` to the base currency, or undefined while they are incomplete or changing. */
function useConversion(entityId: string, values: JournalValues, isEnabled: boolean) {
  const { orgId } = useOrganization();
  const request = useMemo((): NewJournalEntry | undefined => {
    const isComplete = isEnabled && journalSchema.safeParse(values).success;
    return isComplete ? { entityId, date: values.date, lines: toLineInputs(values) } : undefined;
  }, [entityId, values, isEnabled]);
  const settledRequest = useDebouncedValue(request);
  const query = useQuery({
    ...NOT_PERSISTED,
    queryKey: [orgId, 'journalPreview', settledRequest],
    queryFn: ({ signal }) => (settledRequest ? previewJournalEntry(orgId, settledRequest, undefined, signal) : null),
  });
  return (request === settledRequest && query.data) || undefined;
}

interface JournalTotalsProps {
  entity: Entity;
  onPostableChange: (isPostable: boolean) => void;
}

/** The live totals. Lines in one currency are added here, and the server converts foreign ones. */
export function JournalTotals({ entity: { id, baseCurrency }, onPostableChange }: JournalTotalsProps) {
  const values = useDeferredFormValues<JournalValues>();
  const lines = values.lines.filter(line => !isBlankLine(line));
  const currencies = [...new Set(lines.map(line => line.currency || values.currency))];
  const hasForeignLine = currencies.some(code => code !== baseCurrency);
  const conversion = useConversion(id, values, hasForeignLine);
  const enteredTotals = currencies.length > 1 ? undefined : sumLines(lines, currencies[0] ?? values.currency);
  const decidingTotals = conversion ?? enteredTotals;
  const shownTotals = enteredTotals ?? conversion;
  // Without totals, Post stays enabled so that pressing it reports what is missing.
  const { isPostable, message } = decidingTotals
    ? assessBalance(decidingTotals, baseCurrency)
    : { isPostable: true, message: undefined };
  useEffect(() => onPostableChange(isPostable), [isPostable, onPostableChange]);

  const enteredMessage = !isPostable && enteredTotals && assessBalance(enteredTotals, baseCurrency).message;
  const breakdown =
    enteredTotals && conversion ? [{ label: `In ${baseCurrency}`, value: formatTotals(conversion) }] : undefined;
  return (
    <>
      {message && <Banner tone={isPostable ? 'info' : 'danger'} message={enteredMessage || message} />}
      <TotalBar
        label={hasForeignLine ? `Total ${shownTotals?.currency ?? baseCurrency}` : 'Total'}
        value={shownTotals ? formatTotals(shownTotals) : NO_VALUE}
        breakdown={breakdown}
      />
    </>
  );
}
