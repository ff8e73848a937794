import type { Document, DocumentSide, Entity, RecordReference } from '../../../api/generated/api.schemas';
import type { DocumentIdentity } from './documentForm';

/** What an editor works on. It does not change while the editor is open. */
export interface EditorSubject {
  side: DocumentSide;
  entity: Entity;
  isCredit: boolean;
  /** The invoice or bill that a credit corrects. It fixes the party, the currency and the rate. */
  original?: RecordReference | null;
  /** The approved request that a bill spends. */
  purchaseRequest?: RecordReference | null;
  /** Absent for a new document. */
  document?: Document;
  /** Why only the wording and the due date can change. */
  lockedReason?: string | null;
}

export function getIdentity({ entity, isCredit, original, purchaseRequest }: EditorSubject): DocumentIdentity {
  return { entityId: entity.id, isCredit, originalId: original?.id, purchaseRequestId: purchaseRequest?.id };
}
