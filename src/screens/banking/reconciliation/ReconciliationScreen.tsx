import { useGetReconciliation } from '../../../api/generated/reconciliations';
import { DetailScreen } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { FinishedReconciliation } from './FinishedReconciliation';
import { OpenReconciliation } from './OpenReconciliation';

export default function ReconciliationScreen({ route: { params } }: RouteProps<'Reconciliation'>) {
  const query = useGetReconciliation(useOrganization().orgId, params.id);
  const reconciliation = query.data;
  if (!reconciliation) {
    return (
      <DetailScreen title="Reconciliation" query={query}>
        {() => null}
      </DetailScreen>
    );
  }
  return reconciliation.status === 'open' ? (
    <OpenReconciliation reconciliation={reconciliation} query={query} />
  ) : (
    <FinishedReconciliation reconciliation={reconciliation} />
  );
}
