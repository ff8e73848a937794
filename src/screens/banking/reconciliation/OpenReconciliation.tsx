import { useState } from 'react';
import { View } from 'react-native';
import type { Reconciliation } from '../../../api/generated/api.schemas';
import { discardReconciliation, finishReconciliation } from '../../../api/generated/reconciliations';
import {
  ConfirmDialog,
  ContextItem,
  ContextStrip,
  RefreshErrorBanner,
  Screen,
  SectionHeading,
  SegmentedTabs,
  showSuccess,
  tw,
  type QueryState,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useIsWide } from '../../../hooks/useIsWide';
import { useOrganization } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { formatCount, joinFacts } from '../../../utils/text';
import { formatBalance } from '../bankDisplay';
import { DifferenceBar } from './DifferenceBar';
import { LedgerPane } from './LedgerPane';
import { StatementPane } from './StatementPane';
import { EditStatementSheet } from './StatementSheets';

const LEDGER_TABS = [
  { value: 'uncleared', label: 'Uncleared' },
  { value: 'cleared', label: 'Cleared' },
] as const;

function listStatementTabs({ unmatchedCount }: Reconciliation) {
  return [
    { value: 'unmatched', label: 'To match', count: unmatchedCount },
    { value: 'matched', label: 'Matched' },
  ] as const;
}

type StatementTab = ReturnType<typeof listStatementTabs>[number]['value'];
type LedgerTab = (typeof LEDGER_TABS)[number]['value'];

function TabbedSides({ reconciliation }: { reconciliation: Reconciliation }) {
  const [tab, setTab] = useState<StatementTab | LedgerTab>(
    reconciliation.unmatchedCount > 0 ? 'unmatched' : 'uncleared',
  );
  return (
    <>
      <SegmentedTabs tabs={[...listStatementTabs(reconciliation), ...LEDGER_TABS]} value={tab} onChange={setTab} />
      {tab === 'unmatched' || tab === 'matched' ? (
        <StatementPane reconciliation={reconciliation} status={tab} />
      ) : (
        <LedgerPane reconciliation={reconciliation} isCleared={tab === 'cleared'} />
      )}
    </>
  );
}

function AdjacentSides({ reconciliation }: { reconciliation: Reconciliation }) {
  const [statementTab, setStatementTab] = useState<StatementTab>('unmatched');
  const [ledgerTab, setLedgerTab] = useState<LedgerTab>('uncleared');
  const headingStyle = tw`flex-row items-center justify-between gap-3 border-b border-border bg-surface px-4 py-2`;
  return (
    <View style={tw`flex-1 flex-row`}>
      <View style={tw`flex-1 border-r border-border`}>
        <View style={headingStyle}>
          <SectionHeading title="Bank statement" icon="bank-outline" />
          <View style={tw`w-60`}>
            <SegmentedTabs
              isInset
              tabs={listStatementTabs(reconciliation)}
              value={statementTab}
              onChange={setStatementTab}
            />
          </View>
        </View>
        <StatementPane reconciliation={reconciliation} status={statementTab} hasShortcuts />
      </View>
      <View style={tw`flex-1`}>
        <View style={headingStyle}>
          <SectionHeading title="Your books" icon="book-open-outline" />
          <View style={tw`w-60`}>
            <SegmentedTabs isInset tabs={LEDGER_TABS} value={ledgerTab} onChange={setLedgerTab} />
          </View>
        </View>
        <LedgerPane reconciliation={reconciliation} isCleared={ledgerTab === 'cleared'} />
      </View>
    </View>
  );
}

function describeFinish({ unmatchedCount }: Reconciliation): string {
  const effect = "Its lines are locked, and their entries can't be voided. Only an Admin can undo it.";
  return unmatchedCount > 0
    ? `${formatCount(unmatchedCount, 'bank line')} up to this date will stay unmatched. ${effect}`
    : effect;
}

interface OpenReconciliationProps {
  reconciliation: Reconciliation;
  query: QueryState<Reconciliation> & { dataUpdatedAt: number };
}

export function OpenReconciliation({ reconciliation, query }: OpenReconciliationProps) {
  const { orgId } = useOrganization();
  const navigation = useAppNavigation();
  const { id, bankAccount, periodEnd, statementBalance, currency, accountKind } = reconciliation;
  const canEdit = reconciliation.allowedActions.includes('edit');
  const editSheet = useDisclosure();
  const finishDialog = useDisclosure();
  const discardDialog = useDisclosure();
  const Sides = useIsWide() ? AdjacentSides : TabbedSides;

  async function submitFinish() {
    await finishReconciliation(orgId, id);
    showSuccess('Reconciled');
  }

  async function submitDiscard() {
    await discardReconciliation(orgId, id);
    navigation.goBack();
  }

  return (
    <Screen
      title="Reconcile"
      subtitle={bankAccount.name}
      history={{ type: 'reconciliation', id }}
      menuActions={[
        canEdit && { label: 'Edit statement', icon: 'pencil-outline', onPress: editSheet.open },
        canEdit && { label: 'Discard', icon: 'trash-can-outline', needsConnection: true, onPress: discardDialog.open },
      ]}
      dataUpdatedAt={query.dataUpdatedAt}
      header={
        <>
          <RefreshErrorBanner query={query} />
          <ContextStrip>
            <ContextItem
              icon="calendar-check-outline"
              title="Statement"
              label={joinFacts([formatDate(periodEnd), formatBalance(statementBalance, currency, accountKind)])}
              onPress={canEdit ? editSheet.open : undefined}
            />
          </ContextStrip>
        </>
      }
      footer={<DifferenceBar reconciliation={reconciliation} onFinish={finishDialog.open} />}
    >
      <Sides reconciliation={reconciliation} />
      {editSheet.isOpen && <EditStatementSheet reconciliation={reconciliation} onClose={editSheet.close} />}
      <ConfirmDialog
        {...finishDialog.props}
        title={`Finish the reconciliation to ${formatDate(periodEnd)}?`}
        message={describeFinish(reconciliation)}
        confirmLabel="Finish and lock"
        variant="success"
        onConfirm={submitFinish}
      />
      <ConfirmDialog
        {...discardDialog.props}
        title="Discard this reconciliation?"
        message="Its statement date and balance are removed. Matched and cleared lines stay for the next one."
        confirmLabel="Discard"
        variant="danger"
        onConfirm={submitDiscard}
      />
    </Screen>
  );
}
