import type { StockOperationKind } from '../../../api/generated/api.schemas';
import type { Action } from '../../../components';
import { useChooseEntity } from '../../../hooks/useChooseEntity';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { OPERATION_KINDS } from '../inventoryDisplay';

interface OperationDefaults {
  entityId?: string;
  productId?: string;
  jobId?: string;
}

/** The actions that start an operation. One that the member may not post is false. */
export function useOperationActions(defaults: OperationDefaults = {}) {
  const navigation = useAppNavigation();
  const chooseEntity = useChooseEntity();
  const canMove = useHasPermission('inventory.move');
  const canAdjust = useHasPermission('inventory.adjust');

  function createAction(kind: StockOperationKind, label: string): Action {
    const openEditor = (entityId: string) =>
      kind === 'count'
        ? navigation.push('NewStockCount', { entityId })
        : navigation.push('NewStockOperation', { ...defaults, kind, entityId });
    const onPress = () =>
      defaults.entityId ? openEditor(defaults.entityId) : chooseEntity(({ id }) => openEditor(id));
    return { label, icon: OPERATION_KINDS[kind].icon, needsConnection: true, onPress };
  }

  return {
    transfer: canMove && createAction('transfer', 'Transfer stock'),
    jobIssue: canMove && createAction('job_issue', 'Issue stock to a job'),
    count: canAdjust && createAction('count', 'Count stock'),
    opening: canAdjust && createAction('opening', 'Enter opening stock'),
  };
}
