import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import type { Column } from '../lists/columns';

/** A list's Entity column under Consolidated, and otherwise false. */
export function useEntityColumn<TItem extends { entityId: string }>(): Column<TItem> | false {
  const { entities } = useOrganization();
  const getEntityName = ({ entityId }: TItem) => entities.find(({ id }) => id === entityId)?.name;
  return useEntityScope().isConsolidated && { key: 'entity', title: 'Entity', flex: 1.2, render: getEntityName };
}
