import type { SpendDraftRequest } from '../../../store/drafts/draftSenders';
import type { RequestValues } from './requestForm';

export interface SpendDraftPayload extends SpendDraftRequest {
  /** The form as it was saved, with the labels that `body` lacks. */
  values: Omit<RequestValues, 'receipt' | 'files'>;
  /** Which of the draft's files is the receipt. */
  receiptName?: string;
}
