import type { DocumentSide } from '../../../api/generated/api.schemas';
import { Card, DetailScreen, Section, Text } from '../../../components';
import { AttachmentsSection } from '../../../components/records';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { OrderMatchSection } from '../../inventory/orders/OrderMatchSection';
import { MailingsSection } from '../delivery/MailingsSection';
import { useDelivery } from '../delivery/useDelivery';
import { getKindName } from '../documentDisplay';
import { DOCUMENT_SIDES, useDocument } from '../documentSides';
import { DocumentLines } from './DocumentLines';
import { DocumentOverview } from './DocumentOverview';
import { DocumentSettlements } from './DocumentSettlements';
import { useDocumentActions } from './useDocumentActions';

interface DocumentDetailProps {
  side: DocumentSide;
  id: string;
  onDeleted: () => void;
}

/** One invoice, bill or credit, on its own screen or beside the list. */
export function DocumentDetail({ side, id, onDeleted }: DocumentDetailProps) {
  const { documentName, recordType } = DOCUMENT_SIDES[side];
  const query = useDocument(side, id);
  const { name: entityName } = useEntityScope(query.data?.entityId);
  const { pinnedActions, menuActions, dialogs } = useDocumentActions(query.data, onDeleted);
  const delivery = useDelivery(query.data);
  return (
    <>
      <DetailScreen
        title={query.data ? `${getKindName(query.data)} ${query.data.number ?? 'draft'}` : documentName}
        subtitle={entityName}
        query={query}
        history={query.data && { type: recordType, id }}
        menuActions={[delivery.menuAction, ...menuActions]}
        getPinnedActions={() => [delivery.pinnedAction, ...pinnedActions]}
      >
        {document => (
          <>
            <DocumentOverview document={document} />
            {document.kind === 'standard' &&
              document.status !== 'void' &&
              document.lines.some(line => line.orderLineId) && (
                <OrderMatchSection billId={document.id} currency={document.currency} />
              )}
            {document.lines.length > 0 && <DocumentLines document={document} />}
            {document.settlements.length > 0 && <DocumentSettlements document={document} />}
            {document.notes ? (
              <Section title="Notes" icon="text-box-outline">
                <Card>
                  <Text selectable>{document.notes}</Text>
                </Card>
              </Section>
            ) : null}
            {delivery.mailings.length > 0 && <MailingsSection mailings={delivery.mailings} />}
            <AttachmentsSection
              recordType={recordType}
              recordId={document.id}
              canAdd={document.allowedActions.includes('attach')}
            />
          </>
        )}
      </DetailScreen>
      {dialogs}
      {delivery.sheet}
    </>
  );
}
