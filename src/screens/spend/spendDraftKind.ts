import type { NewSpendRequest } from '../../api/generated/api.schemas';
import { createSpendRequest, submitSpendRequest, updateSpendRequest } from '../../api/generated/spend';
import type { DraftKind } from '../../store/drafts/types';
import type { RequestValues } from './editor/requestForm';

export interface SpendDraftPayload {
  body: NewSpendRequest;
  /** The form as it was saved, with the labels that `body` lacks. */
  values: Omit<RequestValues, 'receipt' | 'files'>;
  /** Which of the draft's files is the receipt. */
  receiptName?: string;
  /** `resubmit` changes a request that is already submitted, which the server routes again by itself. */
  intent: 'save' | 'submit' | 'resubmit';
}

export const spendDraftKind: DraftKind<SpendDraftPayload> = {
  icon: 'receipt-text-outline',

  async sendDraft({ orgId, record, payload: { body, intent } }, steps) {
    const saved = await steps.runStep('save', options =>
      record
        ? updateSpendRequest(orgId, record.id, { ...body, version: record.version }, options)
        : createSpendRequest(orgId, body, options),
    );
    await steps.uploadFiles('spend_request', saved.id);
    return intent === 'submit'
      ? steps.runStep('submit', options => submitSpendRequest(orgId, saved.id, options))
      : saved;
  },

  openEditor: (navigation, { id }) => navigation.navigate('EditUnsentSpendRequest', { draftId: id }),
};
