import Big from 'big.js';
import { View } from 'react-native';
import type { UnmatchedIntercompanyLine, UnmatchedIntercompanyPair } from '../../../api/generated/api.schemas';
import { Amount, Avatar, Badge, Button, Card, Divider, FigureRow, Text, TextLink, tw } from '../../../components';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';

function describePair({ entity, counterparty, isCounterpartyHidden, currency, difference }: UnmatchedIntercompanyPair) {
  const amount = formatMoney(Big(difference).abs(), currency);
  if (counterparty) {
    return { title: `${entity.name} and ${counterparty.name}`, message: `Their books differ by ${amount}` };
  }
  return {
    title: entity.name,
    message: isCounterpartyHidden
      ? `Differs by ${amount} from an entity that you can't open`
      : `${amount} is not assigned to another entity`,
  };
}

interface LineRowProps {
  line: UnmatchedIntercompanyLine;
  currency: string;
  onMatch: (() => void) | undefined;
}

function LineRow({ line, currency, onMatch }: LineRowProps) {
  const navigation = useAppNavigation();
  const canOpenEntry = useCanOpenRoute()('JournalEntry');
  return (
    <View style={tw`gap-0.5 px-4 py-3`}>
      <FigureRow
        figure={<Amount value={line.amount} currency={currency} side="balance" variant="subtitle" showsSymbol />}
      >
        <Text variant="subtitle">{line.description ?? line.accountName}</Text>
      </FigureRow>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1 items-start gap-0.5`}>
          <Text variant="secondary">{joinFacts([line.entity.name, formatDate(line.date), line.accountName])}</Text>
          {canOpenEntry && (
            <TextLink
              variant="secondary"
              label={line.entryLabel}
              onPress={() => navigation.push('JournalEntry', { id: line.entryId })}
            />
          )}
        </View>
        {line.isMatchedLater && <Badge label="Matched later" tone="success" />}
        {!line.isMatchedLater && onMatch && (
          <Button
            label="Match"
            accessibilityLabel={`Match ${line.entryLabel} of ${line.entity.name}`}
            size="small"
            variant="secondary"
            needsConnection
            onPress={onMatch}
          />
        )}
      </View>
    </View>
  );
}

interface PairCardProps {
  pair: UnmatchedIntercompanyPair;
  onMatch: ((line: UnmatchedIntercompanyLine) => void) | undefined;
}

export function PairCard({ pair, onMatch }: PairCardProps) {
  const { title, message } = describePair(pair);
  return (
    <Card isPadded={false}>
      <View style={tw`flex-row items-center gap-3 bg-primaryTint px-4 py-3`}>
        <Avatar icon={pair.counterparty ? 'link-variant-off' : 'help-circle-outline'} />
        <View style={tw`flex-1`}>
          <Text role="heading" aria-level={2} variant="subtitle">
            {title}
          </Text>
          <Text variant="secondary" color="warning" weight="medium">
            {message}
          </Text>
        </View>
      </View>
      {pair.lines.map(line => (
        <View key={line.id}>
          <Divider />
          <LineRow
            line={line}
            currency={pair.currency}
            onMatch={onMatch && !pair.isCounterpartyHidden ? () => onMatch(line) : undefined}
          />
        </View>
      ))}
      {pair.lineCount > pair.lines.length && (
        <Text variant="secondary" style={tw`px-4 pb-3`}>
          {`These are the earliest ${pair.lines.length} of ${pair.lineCount} lines.`}
        </Text>
      )}
    </Card>
  );
}
