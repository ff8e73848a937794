import { useMemo } from 'react';
import type { Document, DocumentSide, Entity, Party } from '../../../api/generated/api.schemas';
import { useGetParty } from '../../../api/generated/parties';
import { EntityGate } from '../../../components/records';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { DOCUMENT_SIDES, getRouteSide, useDocument } from '../documentSides';
import { DocumentEditor } from './DocumentEditor';
import { createBlankValues, getCreditValues } from './documentForm';
import type { EditorSubject } from './editorSubject';
import { SourceGate } from './SourceGate';

interface NewDocumentProps {
  title: string;
  side: DocumentSide;
  isCredit: boolean;
}

function NewDocumentEditor(props: NewDocumentProps & { entity: Entity; party?: Party; original?: Document }) {
  const { title, side, isCredit, entity, party, original } = props;
  const navigation = useAppNavigation();
  const { today } = useEntityScope(entity.id);
  const subject = useMemo(
    (): EditorSubject => ({
      side,
      entity,
      isCredit,
      original: original && { id: original.id, name: original.number ?? 'a draft' },
    }),
    [side, entity, isCredit, original],
  );
  return (
    <DocumentEditor
      title={title}
      subject={subject}
      initialValues={original ? getCreditValues(original, today) : createBlankValues(today, entity.baseCurrency, party)}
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

function NewPartyDocument({ partyId, ...props }: NewDocumentProps & { partyId: string }) {
  const query = useGetParty(useOrganization().orgId, partyId);
  return (
    <SourceGate title={props.title} query={query}>
      {(party, entity) => <NewDocumentEditor {...props} entity={entity} party={party} />}
    </SourceGate>
  );
}

export default function NewDocumentScreen({ route }: Pick<RouteProps<'NewInvoice' | 'NewBill'>, 'route'>) {
  const side = getRouteSide(route.name);
  const { documentName, creditName } = DOCUMENT_SIDES[side];
  const { entityId, partyId, originalId } = route.params ?? {};
  const isCredit = originalId !== undefined || route.params?.isCredit === 'true';
  const props = { side, isCredit, title: `New ${(isCredit ? creditName : documentName).toLowerCase()}` };
  if (originalId) {
    return <NewCredit {...props} originalId={originalId} />;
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
