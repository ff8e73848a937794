import { useState } from 'react';
import { isApiError } from '../../../api/ApiError';
import type { SpendRequest, Verdict } from '../../../api/generated/api.schemas';
import {
  approveSpendRequest,
  decideSpendRequests,
  rejectSpendRequest,
  returnSpendRequest,
} from '../../../api/generated/spend';
import { showSuccess, showToast, type Action } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { BulkResultsSheet, type BulkOutcome } from './BulkResultsSheet';
import { describeOutcome, VERDICTS } from './decisionEffects';
import { DecisionSheet, type DecisionInput, type PendingDecision } from './DecisionSheet';

const DECISION_ENDPOINTS = {
  approve: approveSpendRequest,
  reject: rejectSpendRequest,
  request_changes: returnSpendRequest,
};

const ALL_VERDICTS = Object.keys(VERDICTS) as Verdict[];

/** Approve, Reject and Send back, for one request or several. Render `decisionSheets` once. */
export function useDecisions() {
  const { orgId } = useOrganization();
  const [decision, setDecision] = useState<PendingDecision>();
  const [bulkOutcome, setBulkOutcome] = useState<BulkOutcome>();
  /** By request ID, the comment of a decision that met a version conflict. */
  const [unsentComments, setUnsentComments] = useState<Record<string, string | undefined>>({});

  async function decideRequest(verdict: Verdict, { id, number, version }: SpendRequest, input: DecisionInput) {
    try {
      const { status } = await DECISION_ENDPOINTS[verdict](orgId, id, { ...input, version });
      setUnsentComments({});
      const showResult = verdict === 'approve' ? showSuccess : showToast;
      showResult(`${number} was ${describeOutcome(status)}`);
    } catch (error) {
      if (!isApiError(error) || error.code !== 'version_conflict') {
        throw error;
      }
      // The refused write has already refetched every query.
      setUnsentComments({ [id]: input.comment ?? undefined });
      showToast(`${number} changed after you saw it, so your decision wasn't saved. It has been reloaded.`, 'warning');
    }
  }

  async function submitDecision({ verdict, requests }: PendingDecision, input: DecisionInput) {
    if (requests.length === 1) {
      return decideRequest(verdict, requests[0], input);
    }
    const versions = requests.map(({ id, version }) => ({ id, version }));
    const { results } = await decideSpendRequests(orgId, { ...input, verdict, requests: versions });
    setBulkOutcome({ requests, results });
  }

  function createDecisionAction(verdict: Verdict, requests: readonly SpendRequest[]): Action {
    return { ...VERDICTS[verdict], needsConnection: true, onPress: () => setDecision({ verdict, requests }) };
  }

  function listDecisionActions(request: SpendRequest, verdicts = ALL_VERDICTS): Action[] {
    const allowedVerdicts = verdicts.filter(verdict => request.allowedActions.includes(verdict));
    return allowedVerdicts.map(verdict => createDecisionAction(verdict, [request]));
  }

  // The results wait for the decision's sheet to close, because iOS presents one modal per parent.
  const decisionSheets = decision ? (
    <DecisionSheet
      decision={decision}
      initialComment={(decision.requests.length === 1 && unsentComments[decision.requests[0].id]) || ''}
      onSubmit={input => submitDecision(decision, input)}
      onClose={() => setDecision(undefined)}
    />
  ) : (
    bulkOutcome && <BulkResultsSheet {...bulkOutcome} onClose={() => setBulkOutcome(undefined)} />
  );
  return { createDecisionAction, listDecisionActions, decisionSheets };
}
