import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { CloseBoard, CloseBoardCell } from '../../../api/generated/api.schemas';
import { Badge, BadgeRow, Card, Icon, mergeClasses, Text, Touchable, tw } from '../../../components';
import { tones } from '../../../constants/theme';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useIsWide } from '../../../hooks/useIsWide';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatMonth, formatShortMonth } from '../../../utils/dates';
import { NO_VALUE } from '../../../utils/money';
import { CLOSE_STATE_LEGEND, formatScore, getCloseState } from '../closeDisplay';

/** A label with a column for each month: beside the columns on a wide screen, and above them on a phone. */
function GridRow({ label, className, children }: PropsWithChildren<{ label?: string; className: string }>) {
  const isWide = useIsWide();
  return (
    <View style={mergeClasses('gap-1.5 px-3 py-2', isWide && 'flex-row items-center gap-4 px-4', className)}>
      {(label || isWide) && (
        <Text weight="medium" style={isWide && tw`w-52`}>
          {label}
        </Text>
      )}
      <View style={isWide ? tw`flex-1 flex-row gap-2` : tw`flex-row gap-1`}>{children}</View>
    </View>
  );
}

function ScoreCell({ cell, onPress }: { cell: CloseBoardCell; onPress: () => void }) {
  const isWide = useIsWide();
  const { name, today } = useEntityScope(cell.entityId);
  const { label, tone, icon } = getCloseState({ ...cell, isClosed: cell.status === 'closed' }, today);
  const { foreground, background } = tones[tone];
  const score = formatScore(cell.health);
  return (
    <Touchable
      aria-label={`${name}, ${formatMonth(cell.month)}: ${score}, ${label}`}
      onPress={onPress}
      highlight="opacity"
      style={mergeClasses(
        `min-h-12 flex-1 items-center justify-center rounded-input bg-${background}`,
        isWide && 'min-h-11 flex-row gap-1.5',
      )}
    >
      <Icon name={icon} size={16} color={foreground} />
      <Text variant={isWide ? 'body' : 'secondary'} weight="bold" color={foreground}>
        {score}
      </Text>
    </Touchable>
  );
}

interface BoardGridProps {
  board: CloseBoard;
  selectedMonth: string;
  onPressCell: (cell: CloseBoardCell) => void;
}

export function BoardGrid({ board: { months, cells }, selectedMonth, onPressCell }: BoardGridProps) {
  const isWide = useIsWide();
  const entities = useOrganization().entities.filter(({ id }) => cells.some(cell => cell.entityId === id));
  const renderCell = (entityId: string, month: string) => {
    const cell = cells.find(item => item.entityId === entityId && item.month === month);
    return cell ? (
      <ScoreCell key={month} cell={cell} onPress={() => onPressCell(cell)} />
    ) : (
      <Text key={month} color="textSecondary" align="center" style={tw`flex-1 self-center`}>
        {NO_VALUE}
      </Text>
    );
  };
  return (
    <>
      <Card isPadded={false}>
        <GridRow className="bg-primarySurface py-2.5">
          {months.map(({ month }) => (
            <Text
              key={month}
              variant="secondary"
              weight={month === selectedMonth ? 'bold' : 'medium'}
              color={month === selectedMonth ? 'primary' : 'text'}
              align="center"
              style={tw`flex-1`}
            >
              {isWide ? `${formatShortMonth(month)} ${month.slice(0, 4)}` : formatShortMonth(month)}
            </Text>
          ))}
        </GridRow>
        {entities.map(({ id, name }) => (
          <GridRow key={id} label={name} className="border-t border-border">
            {months.map(({ month }) => renderCell(id, month))}
          </GridRow>
        ))}
        {entities.length > 1 && (
          <GridRow label="All entities" className="border-t border-border bg-primaryTint py-2.5">
            {months.map(health => (
              <Text key={health.month} weight="bold" align="center" style={tw`flex-1`}>
                {formatScore(health)}
              </Text>
            ))}
          </GridRow>
        )}
      </Card>
      <BadgeRow>
        {CLOSE_STATE_LEGEND.map(state => (
          <Badge key={state.label} {...state} />
        ))}
      </BadgeRow>
    </>
  );
}
