import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Big from 'big.js';
import { useFormContext, useWatch } from 'react-hook-form';
import type { SpendFlag } from '../../../api/generated/api.schemas';
import { previewSpendRequest } from '../../../api/generated/spend';
import { NOT_PERSISTED } from '../../../api/queryClient';
import { useConnectionStatus } from '../../../hooks/useConnectionStatus';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatMoney, sumAmounts } from '../../../utils/money';
import { useSpendOptions } from '../spendOptions';
import { requestSchema, toRequestBody, type RequestValues } from './requestForm';

/** A preview takes the entity's write lock, so it waits for a pause in typing. */
const PREVIEW_DELAY_MS = 500;

export interface PreviewContext {
  entityId: string;
  /** The request that the form edits, which the preview would take for a duplicate. */
  requestId: string | undefined;
  hasStoredFiles: boolean;
}

function compareWithReceipt({ ocrData, lines, currency }: RequestValues): SpendFlag[] {
  if (!ocrData?.total) {
    return [];
  }
  const amount = sumAmounts(lines.filter(line => !line.allowanceKind).map(line => line.amount));
  return Big(ocrData.total).eq(amount)
    ? [{ kind: 'receipt_matches', message: 'Receipt matches' }]
    : [{ kind: 'receipt_mismatch', message: `Receipt reads ${formatMoney(ocrData.total, currency)}` }];
}

/** The preview has no files, so the form's own stand in for the server's receipt check. */
function adjustFlags(flags: SpendFlag[], values: RequestValues, { requestId, hasStoredFiles }: PreviewContext) {
  const hasFiles = hasStoredFiles || values.receipt !== null || values.files.length > 0;
  return flags
    .filter(flag => !requestId || flag.relatedRequestId !== requestId)
    .flatMap(flag => (flag.kind === 'missing_receipt' && hasFiles ? compareWithReceipt(values) : [flag]));
}

/** The route and flags that the form would get if it were submitted now. */
export function useRequestPreview(context: PreviewContext) {
  const { orgId } = useOrganization();
  const { isOnline } = useConnectionStatus();
  const { control, getValues } = useFormContext<RequestValues>();
  const options = useSpendOptions(context.entityId);
  useWatch({ control });
  const values = requestSchema.safeParse(getValues()).data;
  const bodyText = useDebouncedValue(
    values && JSON.stringify(toRequestBody(values, context.entityId, options)),
    PREVIEW_DELAY_MS,
  );
  const query = useQuery({
    ...NOT_PERSISTED,
    queryKey: [`/orgs/${orgId}/spend/preview`, bodyText],
    queryFn: ({ signal }) => previewSpendRequest(orgId, JSON.parse(bodyText ?? ''), undefined, signal),
    enabled: isOnline && bodyText !== undefined,
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
  const request = values && isOnline ? query.data : undefined;
  return {
    isOnline,
    isComplete: values !== undefined,
    error: values ? query.error : null,
    request,
    flags: request && values ? adjustFlags(request.flags, values, context) : [],
  };
}
