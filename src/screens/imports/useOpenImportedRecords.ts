import type { ImportKind } from '../../api/generated/api.schemas';
import { useEntityScope } from '../../hooks/useEntityScope';
import { navigateToSection, useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { selectEntity } from '../../store/sessionActions';
import { KIND_PRESENTATIONS } from './kinds';

/** Returns a function that gives the handler for opening an import's records, or undefined without access to them. */
export function useOpenImportedRecords() {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { orgId, entity } = useEntityScope();
  return (kind: ImportKind, entityId: string | null | undefined) => {
    const { listRoute } = KIND_PRESENTATIONS[kind];
    if (!canOpenRoute(listRoute)) {
      return undefined;
    }
    return () => {
      if (entityId && entityId !== entity?.id) {
        selectEntity(orgId, entityId);
      }
      navigateToSection(navigation, listRoute);
    };
  };
}
