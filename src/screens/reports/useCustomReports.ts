import type { CustomReport } from '../../api/generated/api.schemas';
import { useListCustomReports } from '../../api/generated/custom-reports';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';

/** The member's own custom reports and the shared ones. Empty until they have loaded. */
export function useCustomReports(): CustomReport[] {
  const enabled = useHasPermission('reports.view');
  return useListCustomReports(useOrganization().orgId, { query: { enabled } }).data?.items ?? [];
}

export function describeCustomReport({ isShared, owner }: CustomReport): string {
  return isShared ? `Shared by ${owner.name}` : 'Only you can see it';
}
