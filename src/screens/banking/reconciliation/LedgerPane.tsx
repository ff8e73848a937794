import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import type { BankLedgerLine, ClearingChange, Reconciliation } from '../../../api/generated/api.schemas';
import {
  clearReconciliationLines,
  getListReconciliationLinesQueryKey,
  listReconciliationLines,
} from '../../../api/generated/reconciliations';
import {
  Amount,
  Badge,
  Banner,
  Checkbox,
  createDateSchema,
  FormDateField,
  FormSheet,
  getListItems,
  ListRow,
  showErrorToast,
  Text,
  useListQuery,
  useZodForm,
  type EmptyStateProps,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useOrganization } from '../../../hooks/useOrganization';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { PaneList } from './PaneList';

const NOTHING_UNCLEARED: EmptyStateProps = {
  icon: 'check-all',
  tone: 'success',
  title: 'Nothing is outstanding',
  message: 'Every entry up to the statement date has reached the bank.',
};
const NOTHING_CLEARED: EmptyStateProps = {
  icon: 'format-list-checks',
  tone: 'neutral',
  title: 'Nothing is cleared yet',
  message: 'Match bank lines, or tick the entries that your statement shows.',
};

const throughSchema = z.object({ through: createDateSchema() });

interface LedgerPaneProps {
  reconciliation: Reconciliation;
  isCleared: boolean;
}

function ClearThroughSheet({ reconciliation, isCleared, onClose }: LedgerPaneProps & { onClose: () => void }) {
  const { orgId } = useOrganization();
  const form = useZodForm(throughSchema, { through: reconciliation.periodEnd });
  const label = isCleared ? 'Unclear entries' : 'Clear entries';
  const submitChange = ({ through }: z.output<typeof throughSchema>) =>
    clearReconciliationLines(orgId, reconciliation.id, { isCleared: !isCleared, through });
  return (
    <FormSheet title={label} {...{ form, onClose }} submitActions={[{ label, onSubmit: submitChange }]}>
      <FormDateField control={form.control} name="through" label="Every entry up to" />
      <Text variant="secondary">
        {isCleared
          ? 'Entries that are matched with a bank line stay cleared.'
          : 'For a paper statement, or for the time before your first imported one.'}
      </Text>
    </FormSheet>
  );
}

/** The ledger's lines up to the statement date. Ticking one clears it without a bank line. */
export function LedgerPane({ reconciliation, isCleared }: LedgerPaneProps) {
  const { orgId } = useOrganization();
  const navigation = useAppNavigation();
  const canOpenEntry = useCanOpenRoute()('JournalEntry');
  const { id, currency, allowedActions } = reconciliation;
  const canEdit = allowedActions.includes('edit');
  const throughSheet = useDisclosure();
  const query = useListQuery({
    queryKey: getListReconciliationLinesQueryKey(orgId, id, { isCleared }),
    fetchPage: (cursor, signal) => listReconciliationLines(orgId, id, { isCleared, cursor }, undefined, signal),
  });
  const clearing = useMutation({
    mutationFn: (change: ClearingChange) => clearReconciliationLines(orgId, id, change),
    onError: showErrorToast,
  });

  function renderLine(line: BankLedgerLine) {
    const title = line.partyName ?? line.memo ?? line.entryLabel;
    const isChanging = clearing.isPending && clearing.variables.journalLineIds?.includes(line.id) === true;
    return (
      <ListRow
        title={title}
        amount={<Amount value={line.amount} currency={currency} showsPlus colorsPositive />}
        facts={[formatDate(line.date), line.entryLabel, line.reference]}
        badge={line.matchId ? <Badge label="Matched" /> : undefined}
        onPress={canOpenEntry ? () => navigation.navigate('JournalEntry', { id: line.entryId }) : undefined}
        leadingControl={
          <Checkbox
            isLabelHidden
            label={`Cleared: ${title}`}
            value={line.isCleared !== isChanging}
            isDisabled={!canEdit || Boolean(line.matchId)}
            onChange={value => clearing.mutate({ isCleared: value, journalLineIds: [line.id] })}
          />
        }
      />
    );
  }

  return (
    <>
      {canEdit && getListItems(query.data).some(line => !line.matchId) && (
        <Banner
          message={isCleared ? 'Untick an entry that the statement lacks.' : 'Unticked entries stay outstanding.'}
          action={{ label: isCleared ? 'Unclear by date' : 'Clear by date', onPress: throughSheet.open }}
        />
      )}
      <PaneList query={query} empty={isCleared ? NOTHING_CLEARED : NOTHING_UNCLEARED} renderItem={renderLine} />
      {throughSheet.isOpen && <ClearThroughSheet {...{ reconciliation, isCleared }} onClose={throughSheet.close} />}
    </>
  );
}
