import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { BankLine, MatchSuggestion } from '../../../api/generated/api.schemas';
import { Amount, FigureRow, Icon, Text, TextLink, tw, type IconName } from '../../../components';
import { tones, type Tone } from '../../../constants/theme';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatShortDate } from '../../../utils/dates';
import { formatCount, joinFacts } from '../../../utils/text';
import { formatReasons, getLineTitle, MATCH_KINDS } from '../bankDisplay';

const MAX_LISTED_COUNT = 4;

function Panel({ tone, icon, title, children }: PropsWithChildren<{ tone: Tone; icon: IconName; title: string }>) {
  const { foreground, background } = tones[tone];
  return (
    <View style={tw`gap-1.5 rounded-card bg-${background} p-2.5`}>
      <View style={tw`flex-row items-center gap-1.5`}>
        <Icon name={icon} size={16} color={foreground} />
        <Text variant="secondary" weight="medium" color={foreground} style={tw`flex-1`}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface PanelRow {
  id: string;
  name: string;
  detail: string;
  amount: string;
  currency: string;
  onPress?: () => void;
}

function PanelRows({ rows }: { rows: PanelRow[] }) {
  return (
    <>
      {rows.slice(0, MAX_LISTED_COUNT).map(({ id, name, detail, amount, currency, onPress }) => (
        <FigureRow key={id} figure={<Amount value={amount} currency={currency} showsSymbol color="text" />}>
          <View style={tw`items-start`}>
            <Text weight="medium" numberOfLines={2}>
              {name}
            </Text>
            {onPress ? (
              <TextLink label={detail} variant="secondary" onPress={onPress} />
            ) : (
              <Text variant="secondary">{detail}</Text>
            )}
          </View>
        </FigureRow>
      ))}
      {rows.length > MAX_LISTED_COUNT && (
        <Text variant="secondary">{`And ${rows.length - MAX_LISTED_COUNT} more`}</Text>
      )}
    </>
  );
}

function SuggestionPanel({ line, suggestion }: { line: BankLine; suggestion: MatchSuggestion }) {
  const { kind, records, otherLines, isUnambiguous } = suggestion;
  const alternativeCount = isUnambiguous ? 0 : line.suggestions.length - 1;
  const recordRows = records.map(record => ({
    ...record,
    name: record.name || record.label,
    detail: kind === 'rule' ? `Rule “${record.label}”` : joinFacts([record.label, formatShortDate(record.date)]),
  }));
  const lineRows = otherLines.map(other => ({
    ...other,
    name: getLineTitle(other),
    detail: `Together with this bank line of ${formatShortDate(other.date)}`,
    currency: line.currency,
  }));
  return (
    <Panel
      tone={isUnambiguous ? 'success' : 'warning'}
      icon={MATCH_KINDS[kind].icon}
      title={`${isUnambiguous ? 'Clear' : 'Possible'} match: ${formatReasons(suggestion)}`}
    >
      <PanelRows rows={[...recordRows, ...lineRows]} />
      {alternativeCount > 0 && (
        <Text variant="secondary">{`${formatCount(
          alternativeCount,
          'other record fits',
          'other records fit',
        )} too.`}</Text>
      )}
    </Panel>
  );
}

/** The books' side of a bank line: what it is matched with, or could be. */
export function MatchPanel({ line }: { line: BankLine }) {
  const navigation = useAppNavigation();
  const canOpenEntry = useCanOpenRoute()('JournalEntry');
  if (line.matchedLines.length > 0) {
    const isReconciled = line.status === 'reconciled';
    const rows = line.matchedLines.map(({ id, entryId, entryLabel, partyName, memo, date, amount }) => ({
      id,
      name: partyName ?? memo ?? entryLabel,
      detail: joinFacts([entryLabel, formatShortDate(date)]),
      amount,
      currency: line.currency,
      onPress: canOpenEntry ? () => navigation.navigate('JournalEntry', { id: entryId }) : undefined,
    }));
    return (
      <Panel tone="info" icon={isReconciled ? 'lock-outline' : 'check'} title={isReconciled ? 'Reconciled' : 'Matched'}>
        <PanelRows rows={rows} />
      </Panel>
    );
  }
  if (line.pendingExpense) {
    return (
      <Panel tone="info" icon="timer-sand" title={`Matches by itself once ${line.pendingExpense.name} is approved`} />
    );
  }
  if (line.suggestions.length > 0) {
    return <SuggestionPanel line={line} suggestion={line.suggestions[0]} />;
  }
  if (line.status === 'excluded') {
    return <Panel tone="neutral" icon="eye-off-outline" title="Excluded from the statement balance" />;
  }
  return (
    <Panel
      tone="neutral"
      icon="magnify"
      title={line.allowedActions.length > 0 ? 'No match found' : 'Not matched yet'}
    />
  );
}
