import { useMemo } from 'react';
import type { Document, DocumentSide, Entity, Party, SpendRequestDetail } from '../../../api/generated/api.schemas';
import { useGetParty } from '../../../api/generated/parties';
import { useGetSpendRequest } from '../../../api/generated/spend';
import { EntityGate, SourceGate } from '../../../components/records';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useHasPermission, useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { DOCUMENT_SIDES, getRouteSide, useDocument } from '../documentSides';
import { DocumentEditor } from './DocumentEditor';
import { createBlankValues, getCreditValues, getPurchaseValues } from './documentForm';
import type { EditorSubject } from './editorSubject';

interface NewDocumentProps {
  title: string;
  side: DocumentSide;
  isCredit: boolean;
}

interface NewDocumentEditorProps extends NewDocumentProps {
  entity: Entity;
  party?: Party;
  original?: Document;
  request?: SpendRequestDetail;
}

function getInitialValues({ entity, party, original, request }: NewDocumentEditorProps, today: string) {
  if (original) {
    return getCreditValues(original, today);
  }
  return request ? getPurchaseValues(request, today, party) : createBlankValues(today, entity.baseCurrency, party);
}

function NewDocumentEditor(props: NewDocumentEditorProps) {
  const { title, side, isCredit, entity, original, request } = props;
  const navigation = useAppNavigation();
  const { today } = useEntityScope(entity.id);
  const subject = useMemo(
    (): EditorSubject => ({
      side,
      entity,
      isCredit,
      original: original && { id: original.id, name: original.number ?? 'a draft' },
      purchaseRequest: request && { id: request.id, name: request.number },
    }),
    [side, entity, isCredit, original, request],
  );
  return (
    <DocumentEditor
      title={title}
      subject={subject}
      initialValues={getInitialValues(props, today)}
      onSaved={({ id }) => navigation.replace(DOCUMENT_SIDES[side].routes.detail, { id })}
    />
  );
}

function NewCredit({ originalId, ...props }: NewDocumentProps & { originalId: string }) {
  return (
    <SourceGate title={props.title} query={useDocument(props.side, originalId)}>
      {(original, entity) => <NewDocumentEditor {...props} entity={entity} original={original} />}
    </SourceGate>
  );
}

function NewPartyDocument({ partyId, ...props }: NewDocumentProps & { partyId: string; request?: SpendRequestDetail }) {
  const query = useGetParty(useOrganization().orgId, partyId);
  return (
    <SourceGate title={props.title} query={query}>
      {(party, entity) => <NewDocumentEditor {...props} entity={entity} party={party} />}
    </SourceGate>
  );
}

function NewPurchaseBill({ requestId, ...props }: NewDocumentProps & { requestId: string }) {
  const query = useGetSpendRequest(useOrganization().orgId, requestId);
  const canViewParties = useHasPermission('parties.view');
  return (
    <SourceGate title={props.title} query={query}>
      {(request, entity) =>
        request.vendorId && canViewParties ? (
          <NewPartyDocument {...props} partyId={request.vendorId} request={request} />
        ) : (
          <NewDocumentEditor {...props} entity={entity} request={request} />
        )
      }
    </SourceGate>
  );
}

export default function NewDocumentScreen({ route }: Pick<RouteProps<'NewInvoice' | 'NewBill'>, 'route'>) {
  const side = getRouteSide(route.name);
  const { documentName, creditName } = DOCUMENT_SIDES[side];
  const { entityId, partyId, originalId, purchaseRequestId } = route.params ?? {};
  const isCredit = originalId !== undefined || route.params?.isCredit === 'true';
  const props = { side, isCredit, title: `New ${(isCredit ? creditName : documentName).toLowerCase()}` };
  if (originalId) {
    return <NewCredit {...props} originalId={originalId} />;
  }
  if (purchaseRequestId) {
    return <NewPurchaseBill {...props} requestId={purchaseRequestId} />;
  }
  if (partyId) {
    return <NewPartyDocument {...props} partyId={partyId} />;
  }
  return (
    <EntityGate title={props.title} entityId={entityId}>
      {entity => <NewDocumentEditor {...props} entity={entity} />}
    </EntityGate>
  );
}
