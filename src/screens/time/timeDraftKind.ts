import type { NewTimeEntry } from '../../api/generated/api.schemas';
import { createTimeEntry } from '../../api/generated/time';
import type { DraftKind } from '../../store/drafts/types';
import type { TimeValues } from './editor/timeForm';

export interface TimeDraftPayload {
  body: NewTimeEntry;
  /** The form as it was saved, with the labels that `body` lacks. */
  values: TimeValues;
}

export const timeDraftKind: DraftKind<TimeDraftPayload> = {
  icon: 'clock-outline',
  sendDraft: ({ orgId, payload }, steps) =>
    steps.runStep('create', options => createTimeEntry(orgId, payload.body, options)),
  openEditor: (navigation, { id }) => navigation.navigate('EditUnsentTimeEntry', { draftId: id }),
};
