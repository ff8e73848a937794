import { skipToken, useQuery } from '@tanstack/react-query';
import Big from 'big.js';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { getErrorMessage, isApiError } from '../../../api/ApiError';
import { NOT_PERSISTED } from '../../../api/queryClient';
import { Banner, TotalBar, useDeferredFormValues } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useOrganization } from '../../../hooks/useOrganization';
import { localizeText } from '../../../utils/localizeText';
import { formatMoney, sumAmounts } from '../../../utils/money';
import { listTaxFacts } from '../documentDisplay';
import { DOCUMENT_SIDES } from '../documentSides';
import { DuplicateBanner } from '../DuplicateBanner';
import { calculateLineAmount } from '../linePricing';
import { documentSchema, toDocumentInput, type DocumentValues } from './documentForm';
import { getIdentity, type EditorSubject } from './editorSubject';

interface EditorTotalsProps {
  subject: EditorSubject;
  /** The saved document, which is no duplicate of itself. */
  documentId: string | undefined;
  onApprovalNeedChange: (needsApproval: boolean) => void;
}

/** The server's figures for `values`. Both results are absent while the values are incomplete or changing. */
function usePreview({ subject, documentId }: EditorTotalsProps, values: DocumentValues) {
  const { orgId } = useOrganization();
  const { api } = DOCUMENT_SIDES[subject.side];
  const previewedValues = { ...values, notes: '' };
  const valuesText = JSON.stringify(previewedValues);
  // Validating a long document takes too long to repeat on every keystroke.
  const isSettled = useDebouncedValue(valuesText) === valuesText;
  const validValues = isSettled ? documentSchema.safeParse(previewedValues).data : undefined;
  const body = validValues && toDocumentInput(validValues, getIdentity(subject));
  const { data, error } = useQuery({
    ...NOT_PERSISTED,
    queryKey: [orgId, 'documentPreview', subject.side, documentId, body],
    queryFn: body ? ({ signal }) => api.previewDocument(orgId, body, { documentId }, undefined, signal) : skipToken,
  });
  return { preview: data, error };
}

function describeRefusal(error: unknown): string {
  return (isApiError(error) && Object.values(error.fieldErrors)[0]) || getErrorMessage(error);
}

/** The live total. The lines are added here until the server has worked out the tax. */
export function EditorTotals(props: EditorTotalsProps) {
  const { submitCount } = useFormState();
  const values = useDeferredFormValues<DocumentValues>();
  const { currency, lines, ocrData } = values;
  const { baseCurrency } = props.subject.entity;
  const { preview, error } = usePreview(props, values);
  const { onApprovalNeedChange } = props;
  useEffect(() => preview && onApprovalNeedChange(Boolean(preview.approval)), [preview, onApprovalNeedChange]);
  const { document } = props.subject;
  const isUnsubmitted = !document?.number && !document?.approval?.requestId;
  if (!preview) {
    const sum = sumAmounts(lines.map(line => calculateLineAmount(line, currency)));
    return (
      <>
        {error && submitCount === 0 && <Banner tone="warning" message={describeRefusal(error)} />}
        <TotalBar
          label={lines.some(line => line.taxCodeId) ? 'Sum of lines' : 'Total'}
          value={formatMoney(sum, currency)}
        />
      </>
    );
  }
  const conversion = { label: `In ${baseCurrency}`, value: formatMoney(preview.baseTotal, baseCurrency) };
  const tax = sumAmounts(preview.taxes.map(({ amount }) => amount));
  return (
    <>
      {preview.approval && isUnsubmitted && (
        <Banner message={`This bill needs approval. ${localizeText(preview.approval.reason)}`} />
      )}
      {preview.possibleDuplicate && <DuplicateBanner duplicate={preview.possibleDuplicate} />}
      {ocrData?.total && !Big(ocrData.total).eq(preview.total) ? (
        <Banner tone="warning" message={`The picture's total reads ${formatMoney(ocrData.total, currency)}.`} />
      ) : null}
      <TotalBar
        label={preview.taxes.length > 0 ? `Total with ${formatMoney(tax, currency)} tax` : 'Total'}
        value={formatMoney(preview.total, currency)}
        breakdown={[...listTaxFacts(preview), ...(currency === baseCurrency ? [] : [conversion])]}
      />
    </>
  );
}
