import type { DocumentSide } from '../../../api/generated/api.schemas';
import { useGetParty } from '../../../api/generated/parties';
import { EntityGate, SourceGate } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { useDocument } from '../../documents/documentSides';
import { parseSide } from '../paymentDisplay';
import { PaymentEditor } from './PaymentEditor';

const TITLE = 'Record payment';

function DocumentPayment({ side, docId }: { side: DocumentSide; docId: string }) {
  return (
    <SourceGate title={TITLE} query={useDocument(side, docId)}>
      {(document, entity) => (
        <PaymentEditor
          subject={{ side, entity, document, isRefund: document.kind !== 'standard' }}
          party={document.party}
        />
      )}
    </SourceGate>
  );
}

function PartyPayment({ partyId, isRefund }: { partyId: string; isRefund: boolean }) {
  const query = useGetParty(useOrganization().orgId, partyId);
  return (
    <SourceGate title={TITLE} query={query}>
      {(party, entity) => (
        <PaymentEditor
          subject={{ side: party.kind === 'customer' ? 'sales' : 'purchases', entity, isRefund }}
          party={party}
        />
      )}
    </SourceGate>
  );
}

export default function NewPaymentScreen({ route }: RouteProps<'NewPayment'>) {
  // A URL without a query string gives no parameters.
  const { entityId, partyId, docId, ...params } = { ...route.params };
  const side = parseSide(params.side);
  const isRefund = params.isRefund === 'true';
  if (docId) {
    return <DocumentPayment side={side} docId={docId} />;
  }
  if (partyId) {
    return <PartyPayment partyId={partyId} isRefund={isRefund} />;
  }
  return (
    <EntityGate title={TITLE} entityId={entityId}>
      {entity => <PaymentEditor subject={{ side, entity, isRefund }} />}
    </EntityGate>
  );
}
