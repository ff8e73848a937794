import { useGetPurchaseOrder } from '../../../api/generated/orders';
import { EditGate } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { OrderEditor } from './OrderEditor';
import { getOrderValues } from './orderForm';

export default function EditOrderScreen({ route, navigation }: RouteProps<'EditPurchaseOrder'>) {
  const query = useGetPurchaseOrder(useOrganization().orgId, route.params.id);
  return (
    <EditGate
      title="Edit purchase order"
      query={query}
      lockedMessage="It is closed or has receipts. Order anything else anew."
    >
      {(order, entity) => (
        <OrderEditor {...{ entity, order }} initialValues={getOrderValues(order)} onSaved={() => navigation.goBack()} />
      )}
    </EditGate>
  );
}
