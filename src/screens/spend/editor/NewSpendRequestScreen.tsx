import { AllowanceKind, type Entity, type SpendType } from '../../../api/generated/api.schemas';
import { useGetSpendRequest } from '../../../api/generated/spend';
import { PendingForm } from '../../../components';
import { EntityGate } from '../../../components/records';
import { REQUEST_TYPES } from '../../../components/spend';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { SavedRecord } from '../../../store/drafts/types';
import { parseEnumValue } from '../../../utils/routeParams';
import { useLastReceiptType } from './receiptType';
import { RequestEditor } from './RequestEditor';
import { createBlankLine, createBlankValues, getPurchaseValues, type RequestValues } from './requestForm';

const TITLE = 'New request';

interface NewRequestEditorProps {
  entity: Entity;
  createValues: (today: string) => RequestValues;
  startsWithCamera?: boolean;
}

function NewRequestEditor({ entity, createValues, startsWithCamera }: NewRequestEditorProps) {
  const navigation = useAppNavigation();
  const { today } = useEntityScope(entity.id);
  const leaveEditor = (record: SavedRecord | null) =>
    record ? navigation.replace('SpendRequest', { id: record.id }) : navigation.goBack();
  return (
    <RequestEditor
      entity={entity}
      initialValues={createValues(today)}
      defaultDate={today}
      onCancelFirstCapture={startsWithCamera ? navigation.goBack : undefined}
      onSaved={leaveEditor}
    />
  );
}

function PurchaseSpendEditor({ purchaseId, type }: { purchaseId: string; type: SpendType }) {
  const { orgId, entities } = useOrganization();
  const query = useGetSpendRequest(orgId, purchaseId);
  const purchase = query.data;
  const entity = entities.find(({ id }) => id === purchase?.entityId);
  if (purchase && entity) {
    return <NewRequestEditor entity={entity} createValues={today => getPurchaseValues(purchase, type, today)} />;
  }
  return <PendingForm title={TITLE} queries={[query]} />;
}

export default function NewSpendRequestScreen({ route: { params = {} } }: RouteProps<'NewSpendRequest'>) {
  const lastType = useLastReceiptType();
  const allowanceKind = parseEnumValue(AllowanceKind, params.type);
  const type = allowanceKind ? 'reimbursement' : parseEnumValue(REQUEST_TYPES, params.type) ?? lastType;
  if (!type) {
    return null;
  }
  if (params.purchaseRequestId) {
    return <PurchaseSpendEditor purchaseId={params.purchaseRequestId} type={type} />;
  }
  return (
    <EntityGate title={TITLE} entityId={params.entityId}>
      {entity => (
        <NewRequestEditor
          entity={entity}
          startsWithCamera={params.type === 'receipt'}
          createValues={today => ({
            ...createBlankValues(type, today, entity.baseCurrency),
            lines: [createBlankLine(allowanceKind)],
          })}
        />
      )}
    </EntityGate>
  );
}
