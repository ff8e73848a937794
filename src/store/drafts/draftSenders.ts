import type { NewSpendRequest, NewTimeEntry } from '../../api/generated/api.schemas';
import { createSpendRequest, submitSpendRequest, updateSpendRequest } from '../../api/generated/spend';
import { createTimeEntry } from '../../api/generated/time';
import type { Draft, DraftKindName, DraftSteps, SavedRecord } from './types';

interface DraftSender<Payload = unknown> {
  /** Runs from the start on every attempt, so each request must be a step and depend on `draft` alone. */
  sendDraft(draft: Draft<Payload>, steps: DraftSteps): Promise<SavedRecord>;
}

export interface SpendDraftRequest {
  body: NewSpendRequest;
  /** `resubmit` changes a request that is already submitted, which the server routes again by itself. */
  intent: 'save' | 'submit' | 'resubmit';
}

export interface TimeDraftRequest {
  body: NewTimeEntry;
}

const spendSender: DraftSender<SpendDraftRequest> = {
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
};

const timeSender: DraftSender<TimeDraftRequest> = {
  sendDraft: ({ orgId, payload }, steps) =>
    steps.runStep('create', options => createTimeEntry(orgId, payload.body, options)),
};

export const DRAFT_SENDERS: Record<DraftKindName, DraftSender> = { spend: spendSender, time: timeSender };
