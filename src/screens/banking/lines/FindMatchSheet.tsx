import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../../api/ApiError';
import type { BankLine, BankLineMatch, MatchRecord } from '../../../api/generated/api.schemas';
import { matchBankLine, useListMatchCandidates } from '../../../api/generated/bank-lines';
import {
  ActionRow,
  Amount,
  AmountField,
  Banner,
  Checkbox,
  FormRow,
  getListItems,
  ListRow,
  ListSectionHeader,
  ListSkeleton,
  QueryBoundary,
  SearchField,
  Sheet,
  showToast,
  tw,
} from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { useSearch } from '../../../hooks/useSearch';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { formatLineSummary, getLineTitle, MATCH_KINDS } from '../bankDisplay';
import { assessMatch, toggleItem, toggleRecord, type MatchSelection } from './matchSelection';
import { useBankLines } from './useBankLines';

const KIND_NAMES = {
  ledger: 'Posted',
  document: 'Unpaid',
  reimbursement: 'Reimbursement to pay',
  expense: 'Waiting for approval',
  rule: 'Rule',
};

interface ChoiceRowProps {
  title: string;
  facts: string[];
  amount: string;
  currency: string;
  isChecked: boolean;
  onToggle: () => void;
}

function ChoiceRow({ title, facts, amount, currency, isChecked, onToggle }: ChoiceRowProps) {
  return (
    <ListRow
      {...{ title, facts }}
      amount={<Amount value={amount} currency={currency} showsSymbol />}
      isHighlighted={isChecked}
      onPress={onToggle}
      leadingControl={<Checkbox isLabelHidden label={`Select ${title}`} value={isChecked} onChange={onToggle} />}
    />
  );
}

interface SelectionProps {
  line: BankLine;
  selection: MatchSelection;
  onChange: (selection: MatchSelection) => void;
}

function RecordRows({ line, selection, onChange, search }: SelectionProps & { search: string | undefined }) {
  const { orgId } = useOrganization();
  const query = useListMatchCandidates(orgId, line.id, { search }, { query: { placeholderData: keepPreviousData } });
  const found = query.data?.items ?? [];
  // A selected record stays in view when the search no longer finds it.
  const records = [...selection.records.filter(({ id }) => !found.some(record => record.id === id)), ...found];
  const renderRecord = (record: MatchRecord) => (
    <ChoiceRow
      key={record.id}
      {...record}
      title={record.name || record.label}
      facts={[record.label, formatDate(record.date), KIND_NAMES[record.kind]]}
      isChecked={selection.records.some(({ id }) => id === record.id)}
      onToggle={() => onChange(toggleRecord(selection, record))}
    />
  );
  return (
    <QueryBoundary
      isCompact
      query={query}
      skeleton={<ListSkeleton rowCount={5} />}
      isEmpty={() => records.length === 0}
      empty={{
        icon: 'magnify',
        tone: 'neutral',
        title: 'Nothing to match with',
        message: 'Search by number, name or amount, or close this and categorize the line.',
      }}
    >
      {() => records.map(renderRecord)}
    </QueryBoundary>
  );
}

function OtherLineRows({ line, selection, onChange, search }: SelectionProps & { search: string | undefined }) {
  const { query } = useBankLines(line.bankAccountId, { status: 'unmatched', search });
  const lines = getListItems(query.data).filter(other => other.id !== line.id && !other.pendingExpense);
  return (
    <>
      <ListSectionHeader
        title={lines.length > 0 ? 'Other bank lines of the same entry' : 'No other bank line to add'}
      />
      {lines.map(other => (
        <ChoiceRow
          key={other.id}
          {...other}
          title={getLineTitle(other)}
          facts={[formatDate(other.date)]}
          isChecked={selection.otherLines.some(({ id }) => id === other.id)}
          onToggle={() => onChange({ ...selection, otherLines: toggleItem(selection.otherLines, other) })}
        />
      ))}
    </>
  );
}

export function FindMatchSheet({ line, onClose }: { line: BankLine; onClose: () => void }) {
  const { orgId } = useOrganization();
  const navigation = useAppNavigation();
  const search = useSearch();
  const partlyPaid = line.suggestions.find(({ reasons }) => reasons.includes('other_amount'));
  const [selection, setSelection] = useState<MatchSelection>({
    records: partlyPaid?.records ?? [],
    otherLines: [],
    fee: '',
  });
  const [documentAmount, setDocumentAmount] = useState('');
  const [isAddingLines, setIsAddingLines] = useState(false);
  const { records, otherLines, fee } = selection;
  const kind = records[0]?.kind ?? 'ledger';
  const recordIds = records.map(record => record.id);
  const { difference, isForeign, canMatch, message } = assessMatch(line, selection);
  const hasLedgerDifference = kind === 'ledger' && records.length > 0 && !canMatch;
  const match = useMutation({
    mutationFn: (data: BankLineMatch) => matchBankLine(orgId, line.id, data),
    onSuccess: () => {
      showToast(MATCH_KINDS[kind].successMessage);
      onClose();
    },
  });
  const submitMatch = () =>
    match.mutate({
      kind,
      recordIds,
      otherLineIds: otherLines.map(other => other.id),
      fee: fee || undefined,
      documentAmount: (isForeign && documentAmount) || undefined,
    });
  const categorizeDifference = () => {
    onClose();
    navigation.navigate('CategorizeBankLine', { id: line.id, journalLineIds: recordIds.join(','), difference });
  };
  const switchList = () => {
    search.setText('');
    setIsAddingLines(!isAddingLines);
  };
  const changeSelection = (nextSelection: MatchSelection) => {
    match.reset();
    setSelection(nextSelection);
  };
  const Rows = isAddingLines ? OtherLineRows : RecordRows;
  const switchLabel = isAddingLines ? 'Show entries' : 'Add bank lines';

  const footer = (
    <View style={tw`gap-3`}>
      {kind === 'document' && (
        <FormRow>
          {isForeign && (
            <AmountField
              label="Amount paid"
              placeholder="All that is open"
              currency={records[0].currency}
              value={documentAmount}
              onChange={setDocumentAmount}
            />
          )}
          <AmountField
            label="Bank fee, if any"
            currency={line.currency}
            value={fee}
            onChange={value => changeSelection({ ...selection, fee: value })}
          />
        </FormRow>
      )}
      <Banner
        isInset
        tone={match.error ? 'danger' : hasLedgerDifference ? 'warning' : 'info'}
        message={match.error ? getErrorMessage(match.error) : message}
        action={hasLedgerDifference || isAddingLines ? { label: switchLabel, onPress: switchList } : undefined}
      />
      <ActionRow
        actions={[
          hasLedgerDifference && otherLines.length === 0 && line.allowedActions.includes('categorize')
            ? { label: 'Categorize the rest', variant: 'secondary', onPress: categorizeDifference }
            : { label: 'Cancel', variant: 'secondary', onPress: onClose },
          {
            label: MATCH_KINDS[kind].acceptLabel,
            needsConnection: true,
            isDisabled: !canMatch,
            isBusy: match.isPending,
            onPress: submitMatch,
          },
        ]}
      />
    </View>
  );
  return (
    <Sheet
      isOpen
      isTall
      isPadded={false}
      width={640}
      title="Find a match"
      subtitle={formatLineSummary(line)}
      header={
        <SearchField
          placeholder="Search numbers, names and amounts"
          value={search.text}
          onChangeText={search.setText}
        />
      }
      {...{ footer, onClose }}
    >
      <Rows line={line} selection={selection} search={search.term} onChange={changeSelection} />
    </Sheet>
  );
}
