import { View } from 'react-native';
import type { EntityEntry, JournalLine } from '../../api/generated/api.schemas';
import { Amount, Card, CardGrid, Divider, FigureRow, Icon, mergeClasses, Text, TextLink, tw } from '../../components';
import { formatAccountName } from '../../components/records';
import { formatDate } from '../../utils/dates';
import { formatMoney, formatRate } from '../../utils/money';
import { joinFacts } from '../../utils/text';

function EntryLine({ line, baseCurrency }: { line: JournalLine; baseCurrency: string }) {
  const facts = joinFacts([
    line.counterpartyEntity?.name,
    line.currency !== baseCurrency && `${formatMoney(line[line.side], line.currency)} at ${formatRate(line.fxRate)}`,
  ]);
  return (
    <FigureRow
      style={mergeClasses('px-4 py-2', line.side === 'credit' && 'pl-8')}
      figure={<Amount value={line.baseAmount} currency={baseCurrency} side={line.side} weight="medium" />}
    >
      <Text>{formatAccountName(line.account)}</Text>
      {facts ? <Text variant="secondary">{facts}</Text> : null}
    </FigureRow>
  );
}

interface EntityEntriesProps {
  entries: readonly EntityEntry[];
  /** Absent for a preview, whose entries do not exist yet. */
  onOpenEntry?: (entryId: string) => void;
}

/** Each entity's journal entry, side by side where there is room. */
export function EntityEntries({ entries, onOpenEntry }: EntityEntriesProps) {
  return (
    <CardGrid minItemWidth={320} maxColumnCount={2}>
      {entries.map(({ entity, baseCurrency, entryId, entryLabel, date, lines }) => (
        <Card key={entity.id} isPadded={false} style={tw`grow pb-1`}>
          <View style={tw`min-h-12 flex-row items-center gap-2 bg-primaryTint px-4 py-2`}>
            <Icon name="office-building-outline" size={18} />
            <View style={tw`flex-1`}>
              <Text weight="medium">{entity.name}</Text>
              <Text variant="secondary">{joinFacts([formatDate(date), `In ${baseCurrency}`])}</Text>
            </View>
            {onOpenEntry && <TextLink label={entryLabel} onPress={() => onOpenEntry(entryId)} />}
          </View>
          <Divider />
          {lines.map(line => (
            <EntryLine key={line.id} line={line} baseCurrency={baseCurrency} />
          ))}
        </Card>
      ))}
    </CardGrid>
  );
}
