import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { FixedAsset, FixedAssetAction } from '../../../api/generated/api.schemas';
import {
  reinstateFixedAsset,
  useGetFixedAsset,
  useGetFixedAssetSchedule,
  voidFixedAsset,
} from '../../../api/generated/fixed-assets';
import { invalidateAllQueries } from '../../../api/queryClient';
import { ConfirmDialog, DetailScreen, QueryBoundary, showToast } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { joinFacts } from '../../../utils/text';
import { AssetOverview } from './AssetOverview';
import { DisposeSheet } from './DisposeSheet';

const REVERSALS = {
  void: {
    title: 'Void this asset?',
    message: "It leaves the register, and whatever its purchase posted here is reversed. This can't be undone.",
    confirmLabel: 'Void',
    outcome: 'was voided',
    sendRequest: voidFixedAsset,
  },
  reinstate: {
    title: 'Undo the disposal?',
    message: 'Its entry is reversed, and the asset is depreciated again from where it stopped.',
    confirmLabel: 'Undo disposal',
    outcome: 'is in use again',
    sendRequest: reinstateFixedAsset,
  },
};

interface ReversalDialogProps {
  asset: FixedAsset;
  action: keyof typeof REVERSALS;
  onClose: () => void;
}

function ReversalDialog({ asset, action, onClose }: ReversalDialogProps) {
  const { orgId } = useOrganization();
  const { outcome, sendRequest, ...texts } = REVERSALS[action];

  async function submitReversal(reason: string) {
    await sendRequest(orgId, asset.id, { reason: reason || undefined });
    showToast(`${asset.number} ${outcome}.`);
  }

  const reason = { label: 'Reason', isOptional: true };
  return (
    <ConfirmDialog {...texts} isOpen variant="danger" reason={reason} onConfirm={submitReversal} onClose={onClose} />
  );
}

export default function FixedAssetScreen({ route, navigation }: RouteProps<'FixedAsset'>) {
  const queryClient = useQueryClient();
  const { orgId, entities } = useOrganization();
  const { id } = route.params;
  const query = useGetFixedAsset(orgId, id);
  const scheduleQuery = useGetFixedAssetSchedule(orgId, id);
  const [dialog, setDialog] = useState<Exclude<FixedAssetAction, 'edit'>>();
  const asset = query.data;
  const allows = (action: FixedAssetAction) => asset?.allowedActions.includes(action);
  const openDialog = (action: typeof dialog) => ({ needsConnection: true, onPress: () => setDialog(action) });
  const closeDialog = () => setDialog(undefined);
  const hasPostedCharges = scheduleQuery.data?.months.some(month => month.entryId);
  return (
    <DetailScreen
      title={asset?.name ?? 'Fixed asset'}
      subtitle={asset ? joinFacts([asset.number, entities.find(entity => entity.id === asset.entityId)?.name]) : ''}
      isFullWidth
      query={{ ...query, refetch: () => invalidateAllQueries(queryClient) }}
      history={asset !== undefined && { type: 'fixed_asset', id }}
      menuActions={[
        allows('void') && {
          label: 'Void',
          icon: 'cancel',
          variant: 'danger',
          disabledReason: hasPostedCharges ? 'It has posted depreciation. Dispose of it instead.' : undefined,
          ...openDialog('void'),
        },
      ]}
      getPinnedActions={() => [
        allows('reinstate') && { label: 'Undo disposal', variant: 'secondary', ...openDialog('reinstate') },
        allows('dispose') && { label: 'Dispose', variant: 'secondary', ...openDialog('dispose') },
        allows('edit') && {
          label: 'Edit',
          needsConnection: true,
          onPress: () => navigation.navigate('EditFixedAsset', { id }),
        },
      ]}
    >
      {loadedAsset => (
        <>
          <QueryBoundary query={scheduleQuery}>
            {schedule => <AssetOverview asset={loadedAsset} schedule={schedule} />}
          </QueryBoundary>
          {dialog === 'dispose' && <DisposeSheet asset={loadedAsset} onClose={closeDialog} />}
          {dialog && dialog !== 'dispose' && (
            <ReversalDialog asset={loadedAsset} action={dialog} onClose={closeDialog} />
          )}
        </>
      )}
    </DetailScreen>
  );
}
