import { useState } from 'react';
import type { DepreciationRun } from '../../../api/generated/api.schemas';
import {
  getListDepreciationRunsQueryKey,
  listDepreciationRuns,
  voidDepreciationRun,
} from '../../../api/generated/fixed-assets';
import {
  ActionRow,
  Amount,
  Badge,
  ConfirmDialog,
  FactList,
  getListItems,
  HistoryButton,
  ListScreen,
  Sheet,
  showToast,
  useListQuery,
  type ColumnList,
} from '../../../components';
import { useEntityColumn } from '../../../components/records';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatDateTime, formatMonth } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { useRunAction } from './useRunAction';

function RunBadge({ run }: { run: DepreciationRun }) {
  return run.status === 'void' ? <Badge label="Void" tone="danger" /> : <Badge label="Posted" tone="success" />;
}

function RunSheet({ run, onClose }: { run: DepreciationRun; onClose: () => void }) {
  const { orgId } = useOrganization();
  const voidDialog = useDisclosure();

  async function submitVoid(reason: string) {
    await voidDepreciationRun(orgId, run.id, { reason: reason || undefined });
    showToast(`${run.number} was voided.`);
  }

  return (
    <Sheet
      isOpen
      title={run.number}
      subtitle={`Through ${formatMonth(run.month)}`}
      headerControl={<HistoryButton record={{ type: 'depreciation_run', id: run.id }} subtitle={run.number} />}
      footer={
        run.allowedActions.includes('void') && (
          <ActionRow
            actions={[{ label: 'Void run', variant: 'secondary', needsConnection: true, onPress: voidDialog.open }]}
          />
        )
      }
      onClose={onClose}
    >
      <FactList
        facts={[
          { label: 'Status', value: <RunBadge run={run} /> },
          { label: 'Depreciation', value: formatMoney(run.total, run.currency) },
          { label: 'Assets', value: run.assetCount },
          { label: 'Run on', value: formatDateTime(run.createdAt) },
        ]}
      />
      <ConfirmDialog
        {...voidDialog.props}
        title={`Void ${run.number}?`}
        message="Its entries are reversed, in an open month if theirs is closed, and its charges become due again."
        reason={{ label: 'Reason', isOptional: true }}
        confirmLabel="Void"
        variant="danger"
        onConfirm={submitVoid}
      />
    </Sheet>
  );
}

export default function DepreciationRunsScreen() {
  const { orgId, entityParam, isConsolidated } = useEntityScope();
  const params = { entity: entityParam };
  const query = useListQuery({
    queryKey: getListDepreciationRunsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listDepreciationRuns(orgId, { ...params, cursor }, undefined, signal),
  });
  const [openId, setOpenId] = useState<string>();
  const openRun = query.data && getListItems(query.data).find(run => run.id === openId);
  const runAction = useRunAction();
  const columns: ColumnList<DepreciationRun> = [
    { key: 'month', title: 'Through', slot: 'title', render: run => formatMonth(run.month) },
    { key: 'number', title: 'Number', width: 110, render: run => run.number },
    useEntityColumn(),
    { key: 'assets', title: 'Assets', width: 110, render: run => formatCount(run.assetCount, 'asset') },
    { key: 'createdAt', title: 'Run on', slot: 'hidden', width: 160, render: run => formatDateTime(run.createdAt) },
    { key: 'status', title: 'Status', slot: 'badge', width: 100, render: run => <RunBadge run={run} /> },
    {
      key: 'total',
      title: 'Depreciation',
      slot: 'amount',
      render: run => <Amount value={run.total} currency={run.currency} showsSymbol={isConsolidated} />,
    },
  ];
  return (
    <ListScreen
      title="Depreciation"
      actions={[runAction && { ...runAction, isPrimary: true }]}
      query={query}
      columns={columns}
      getKey={run => run.id}
      onPressItem={run => setOpenId(run.id)}
      empty={{
        icon: 'trending-down',
        title: 'No depreciation yet',
        message: "A run posts every asset's charges through a month, and catches up any that were missed.",
        action: runAction && { ...runAction, icon: undefined, label: 'Create first run' },
      }}
    >
      {openRun && <RunSheet run={openRun} onClose={() => setOpenId(undefined)} />}
    </ListScreen>
  );
}
