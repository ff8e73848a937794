import { View } from 'react-native';
import type { BankLine } from '../../../api/generated/api.schemas';
import { Amount, Button, Card, FigureRow, mergeClasses, Text, tw } from '../../../components';
import { RowMenuButton } from '../../../components/lists/RowMenuButton';
import { formatDate } from '../../../utils/dates';
import { joinFacts } from '../../../utils/text';
import { getLineTitle } from '../bankDisplay';
import { MatchPanel } from './MatchPanel';
import type { LineActions } from './useLineActions';

interface BankLineCardProps {
  line: BankLine;
  actions: LineActions;
  /** Puts the bank's side, the books' side and the buttons in one row. */
  isSideBySide?: boolean;
  /** Marks the line that keyboard shortcuts act on. */
  isActive?: boolean;
}

export function BankLineCard({ line, actions, isSideBySide, isActive }: BankLineCardProps) {
  const title = getLineTitle(line);
  // The first action is the likeliest, and goes last.
  const buttons = [actions.accept, actions.accept ? undefined : actions.categorize, actions.find, actions.release]
    .filter(action => action !== undefined)
    .slice(0, 2)
    .reverse();
  const menuActions = [actions.accept && actions.categorize, actions.transfer, ...actions.others];
  return (
    <Card style={isActive && tw`border-primary bg-primaryTint`}>
      <View
        role="group"
        aria-label={title}
        style={mergeClasses('gap-2.5', isSideBySide && 'flex-row items-center gap-5')}
      >
        <FigureRow
          style={isSideBySide && tw`flex-1`}
          figure={
            <Amount
              value={line.amount}
              currency={line.currency}
              variant="subtitle"
              weight="bold"
              showsSymbol
              showsPlus
              colorsPositive
            />
          }
        >
          <Text variant="subtitle" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="secondary">{joinFacts([formatDate(line.date), line.reference])}</Text>
        </FigureRow>
        <View style={isSideBySide && tw`flex-1`}>
          <MatchPanel line={line} />
        </View>
        {(buttons.length > 0 || isSideBySide) && (
          <View
            style={mergeClasses(
              'flex-row items-center justify-end gap-2',
              isSideBySide && buttons.length > 0 && 'w-76',
            )}
          >
            {buttons.map(action => (
              <Button key={action.label} {...action} icon={undefined} size="small" style={tw`flex-1`} />
            ))}
            <RowMenuButton key={line.id} title={title} actions={menuActions} />
          </View>
        )}
      </View>
    </Card>
  );
}
