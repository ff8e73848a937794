import { useGetProduct } from '../../../api/generated/inventory';
import { EditGate } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { ProductEditor } from './ProductEditor';

export default function EditProductScreen({ route, navigation }: RouteProps<'EditProduct'>) {
  const query = useGetProduct(useOrganization().orgId, route.params.id);
  return (
    <EditGate title="Edit product" query={query} lockedMessage="Your role doesn't let you edit products.">
      {(product, entity) => <ProductEditor entity={entity} product={product} onSaved={() => navigation.goBack()} />}
    </EditGate>
  );
}
