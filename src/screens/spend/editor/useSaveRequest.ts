import type { UseFormReturn } from 'react-hook-form';
import { showSuccess, showToast } from '../../../components';
import { SPEND_TYPES } from '../../../components/spend';
import { useProfile } from '../../../hooks/useOrganization';
import type { PickedFile } from '../../../services/types';
import type { SavedRecord } from '../../../store/drafts/types';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney, isZero } from '../../../utils/money';
import { useDraftEditor } from '../../drafts/useDraftEditor';
import { useDrafts } from '../../drafts/useDrafts';
import { useSpendOptions } from '../spendOptions';
import type { SpendDraftPayload } from './draftPayload';
import { storeReceiptType } from './receiptType';
import { calculateTotal, separateReceipt, toRequestBody, type RequestValues } from './requestForm';

type Intent = SpendDraftPayload['intent'];

export interface SaveOptions {
  entityId: string;
  /** The server's request that the form edits. */
  record?: SavedRecord;
  /** The unsent draft that the form edits. */
  queuedId?: string;
  /** Receives null when the request waits on the device. */
  onSaved: (record: SavedRecord | null) => void;
}

function confirmSave(intent: Intent, isSent: boolean): void {
  if (!isSent) {
    showToast("Saved on this device. It will be sent when you're back online.", 'info');
  } else if (intent === 'submit') {
    showSuccess('Submitted for approval');
  } else {
    showToast(intent === 'save' ? 'The draft was saved.' : 'Your changes were saved.');
  }
}

export function useSaveRequest(
  form: UseFormReturn<RequestValues>,
  { entityId, record, queuedId, onSaved }: SaveOptions,
) {
  const userId = useProfile().id;
  const options = useSpendOptions(entityId);
  const { draftId, saveDraft } = useDraftEditor<SpendDraftPayload>('spend', queuedId);
  const refusedDraft = useDrafts().find(draft => draft.id === draftId && draft.refusalMessage);

  async function saveRequest(formValues: RequestValues, intent: Intent) {
    const { receipt, files, ...values } = formValues;
    const body = toRequestBody(formValues, entityId, options);
    const total = calculateTotal(values, options);

    function replaceFiles(pendingFiles: PickedFile[]) {
      const pending = separateReceipt(pendingFiles, receipt?.name);
      form.setValue('receipt', pending.receipt);
      form.setValue('files', pending.files);
    }

    const saved = await saveDraft({
      entityId,
      record,
      payload: { body, values, intent, receiptName: receipt?.name },
      summary: {
        title: body.description,
        facts: [SPEND_TYPES[body.type].label, formatShortDate(body.date)],
        figure: isZero(total) ? undefined : formatMoney(total, body.currency),
      },
      files: receipt ? [receipt, ...files] : files,
      onFilesChange: replaceFiles,
    });
    if ((body.type === 'expense' || body.type === 'reimbursement') && !values.lines[0].allowanceKind) {
      storeReceiptType(userId, body.type);
    }
    confirmSave(intent, saved !== null);
    onSaved(saved);
  }

  // A refusal at a later step leaves a record on the server, with the files that were uploaded by then.
  return { saveRequest, recordId: refusedDraft?.record?.id ?? record?.id };
}
