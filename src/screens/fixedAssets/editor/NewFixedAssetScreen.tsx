import { useListAssetBillLines } from '../../../api/generated/fixed-assets';
import { DetailScreen, EmptyState } from '../../../components';
import { EntityGate } from '../../../components/records';
import { useFreshRecord } from '../../../hooks/useFreshRecord';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { AssetEditor } from './AssetEditor';

const TITLE = 'New asset';

export default function NewFixedAssetScreen({ route, navigation }: RouteProps<'NewFixedAsset'>) {
  const { entityId, billId, billLineId } = route.params ?? {};
  const query = useListAssetBillLines(useOrganization().orgId, { billId }, { query: { enabled: Boolean(billLineId) } });
  // Held constant, because the save takes the line off the list.
  const lines = useFreshRecord(query);
  const line = lines?.items.find(({ id }) => id === billLineId);
  if (billLineId && !line) {
    return (
      <DetailScreen title={TITLE} leading="close" query={{ ...query, data: lines }}>
        {() => (
          <EmptyState
            icon="check-circle-outline"
            tone="neutral"
            title="Nothing to register"
            message="This bill line is already in the register, or its bill has changed."
          />
        )}
      </DetailScreen>
    );
  }
  return (
    <EntityGate title={TITLE} entityId={line?.entityId ?? entityId}>
      {entity => (
        <AssetEditor entity={entity} line={line} onSaved={({ id }) => navigation.replace('FixedAsset', { id })} />
      )}
    </EntityGate>
  );
}
