import type { Entity, Product } from '../../../api/generated/api.schemas';
import { useEntityScope } from '../../../hooks/useEntityScope';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ProductGate } from '../products/ProductGate';
import { OrderEditor } from './OrderEditor';
import { createBlankOrder } from './orderForm';

function NewOrderEditor({ entity, product }: { entity: Entity; product?: Product }) {
  const navigation = useAppNavigation();
  const { today } = useEntityScope(entity.id);
  return (
    <OrderEditor
      entity={entity}
      initialValues={createBlankOrder(today, entity.baseCurrency, product)}
      onSaved={({ id }) => navigation.replace('PurchaseOrder', { id })}
    />
  );
}

export default function NewOrderScreen({ route }: RouteProps<'NewPurchaseOrder'>) {
  const { entityId, productId } = route.params ?? {};
  return (
    <ProductGate title="New purchase order" {...{ entityId, productId }}>
      {(entity, product) => <NewOrderEditor {...{ entity, product }} />}
    </ProductGate>
  );
}
