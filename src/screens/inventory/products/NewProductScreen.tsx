import { EntityGate } from '../../../components/records';
import type { RouteProps } from '../../../navigation/types';
import { ProductEditor } from './ProductEditor';

export default function NewProductScreen({ route, navigation }: RouteProps<'NewProduct'>) {
  return (
    <EntityGate title="New product" entityId={route.params?.entityId}>
      {entity => <ProductEditor entity={entity} onSaved={({ id }) => navigation.replace('Product', { id })} />}
    </EntityGate>
  );
}
