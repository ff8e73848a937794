import type { ReactNode } from 'react';
import type { Entity, Product } from '../../../api/generated/api.schemas';
import { useGetProduct } from '../../../api/generated/inventory';
import { EntityGate, SourceGate } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';

interface ProductGateProps {
  title: string;
  entityId: string | undefined;
  productId: string | undefined;
  children: (entity: Entity, product?: Product) => ReactNode;
}

/** Fixes the entity of a "New …" screen, and loads the product of its first line if it starts with one. */
export function ProductGate({ title, entityId, productId, children }: ProductGateProps) {
  const query = useGetProduct(useOrganization().orgId, productId ?? '', {
    query: { enabled: productId !== undefined },
  });
  return productId ? (
    <SourceGate title={title} query={query}>
      {(product, entity) => children(entity, product)}
    </SourceGate>
  ) : (
    <EntityGate title={title} entityId={entityId}>
      {children}
    </EntityGate>
  );
}
