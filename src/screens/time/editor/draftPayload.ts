import type { TimeDraftRequest } from '../../../store/drafts/draftSenders';
import type { TimeValues } from './timeForm';

export interface TimeDraftPayload extends TimeDraftRequest {
  /** The form as it was saved, with the labels that `body` lacks. */
  values: TimeValues;
}
