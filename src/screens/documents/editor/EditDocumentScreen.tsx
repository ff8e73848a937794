import { useMemo } from 'react';
import type { Document, Entity } from '../../../api/generated/api.schemas';
import { EditGate } from '../../../components/records';
import { useHasPermission } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { DOCUMENT_SIDES, getRouteSide, useDocument } from '../documentSides';
import { DocumentEditor } from './DocumentEditor';
import { getDocumentValues } from './documentForm';
import type { EditorSubject } from './editorSubject';

function SavedDocumentEditor({ document, entity }: { document: Document; entity: Entity }) {
  const navigation = useAppNavigation();
  const canPost = useHasPermission(DOCUMENT_SIDES[document.side].permissions.post);
  const subject = useMemo((): EditorSubject => {
    const { side, kind, original, purchaseRequest, number, amountsLockedReason } = document;
    const roleReason = number && !canPost ? "Changing them posts a new entry, which your role can't do." : undefined;
    return {
      side,
      entity,
      document,
      original,
      purchaseRequest,
      isCredit: kind === 'credit',
      lockedReason: amountsLockedReason ?? roleReason,
    };
  }, [document, entity, canPost]);
  return (
    <DocumentEditor
      title={`Edit ${document.number ?? 'draft'}`}
      subject={subject}
      initialValues={getDocumentValues(document, entity.baseCurrency)}
      onSaved={() => navigation.goBack()}
    />
  );
}

export default function EditDocumentScreen({ route }: Pick<RouteProps<'EditInvoice' | 'EditBill'>, 'route'>) {
  const side = getRouteSide(route.name);
  return (
    <EditGate
      title={`Edit ${DOCUMENT_SIDES[side].documentName.toLowerCase()}`}
      query={useDocument(side, route.params.id)}
      lockedMessage="A void document never changes, and an overpayment belongs to its payment."
    >
      {(document, entity) => <SavedDocumentEditor document={document} entity={entity} />}
    </EditGate>
  );
}
