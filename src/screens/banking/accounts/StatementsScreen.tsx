import { useState } from 'react';
import type { BankStatement } from '../../../api/generated/api.schemas';
import {
  getListBankStatementsQueryKey,
  listBankStatements,
  undoBankStatement,
  useGetBankOverview,
} from '../../../api/generated/banking';
import { Amount, ConfirmDialog, ListScreen, showToast, useListQuery, type Column } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { formatDateRange } from '../../../utils/dates';
import { formatNumber } from '../../../utils/money';
import { formatActorAndTime, formatCount } from '../../../utils/text';
import { useAccountActions } from './useAccountActions';

const COLUMNS: Column<BankStatement>[] = [
  { key: 'file', title: 'File', slot: 'title', render: ({ fileName }) => fileName ?? 'Statement' },
  {
    key: 'dates',
    title: 'Dates',
    flex: 1.5,
    render: ({ firstDate, lastDate }) => firstDate && lastDate && formatDateRange({ from: firstDate, to: lastDate }),
  },
  {
    key: 'lines',
    title: 'Lines',
    flex: 1.5,
    render: ({ lineCount, matchedCount }) => `${formatCount(lineCount, 'line')}, ${formatNumber(matchedCount)} matched`,
  },
  { key: 'by', title: 'Imported', flex: 2, render: item => formatActorAndTime(item.createdBy, item.createdAt) },
  {
    key: 'balance',
    title: 'Closing balance',
    slot: 'amount',
    render: ({ closingBalance, currency }) => <Amount value={closingBalance} currency={currency} />,
  },
];

export default function StatementsScreen({ route: { params } }: RouteProps<'BankStatements'>) {
  const { orgId } = useOrganization();
  const account = useGetBankOverview(orgId, params.id).data;
  const { importAction } = useAccountActions(account);
  const [undoneStatement, setUndoneStatement] = useState<BankStatement>();
  const query = useListQuery({
    queryKey: getListBankStatementsQueryKey(orgId, params.id),
    fetchPage: (cursor, signal) => listBankStatements(orgId, params.id, { cursor }, undefined, signal),
  });
  const listActions = (statement: BankStatement) => [
    {
      label: 'Undo import',
      icon: 'undo' as const,
      needsConnection: true,
      disabledReason: statement.allowedActions.includes('undo') ? undefined : 'Unmatch its lines first',
      onPress: () => setUndoneStatement(statement),
    },
  ];

  async function undoImport({ id }: BankStatement) {
    await undoBankStatement(orgId, id);
    showToast('The import was undone.');
  }

  return (
    <ListScreen
      title="Imported statements"
      subtitle={account?.name}
      actions={[importAction && { ...importAction, isPrimary: true }]}
      query={query}
      columns={COLUMNS}
      getKey={statement => statement.id}
      getItemActions={importAction ? listActions : undefined}
      empty={{
        icon: 'file-table-outline',
        title: 'No statements yet',
        message: 'Each file that adds lines to this account is listed here.',
        action: importAction && { label: 'Import first statement', onPress: importAction.onPress },
      }}
    >
      {undoneStatement && (
        <ConfirmDialog
          isOpen
          title="Undo this import?"
          message={`This removes ${formatCount(
            undoneStatement.lineCount,
            'bank line',
          )}. You can import the file again.`}
          confirmLabel="Undo import"
          variant="danger"
          onConfirm={() => undoImport(undoneStatement)}
          onClose={() => setUndoneStatement(undefined)}
        />
      )}
    </ListScreen>
  );
}
