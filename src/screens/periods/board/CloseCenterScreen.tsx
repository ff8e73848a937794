import { memo } from 'react';
import { View } from 'react-native';
import type { CloseBoard } from '../../../api/generated/api.schemas';
import { useGetCloseBoard } from '../../../api/generated/periods';
import {
  CardGrid,
  ContextSelect,
  ContextStrip,
  DetailScreen,
  KpiTile,
  Section,
  Skeleton,
  SkeletonGroup,
  tw,
  type Option,
} from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatMonth, isIsoDate } from '../../../utils/dates';
import { useDisplayFormats } from '../../../utils/displayFormats';
import { formatCount } from '../../../utils/text';
import { formatPassedCount, formatScore, shiftMonth } from '../closeDisplay';
import { useClosePackage } from '../useClosePackage';
import { BoardGrid } from './BoardGrid';
import { EntityCloseCard } from './EntityCloseCard';

function listMonthOptions(firstMonth: string, lastMonth: string): Option[] {
  const options = [];
  for (let month = lastMonth; month >= firstMonth; month = shiftMonth(month, -1)) {
    options.push({ value: month, label: formatMonth(month) });
  }
  return options;
}

function MonthTiles({ board, month }: { board: CloseBoard; month: string }) {
  const health = board.months.find(item => item.month === month);
  if (!health) {
    return null;
  }
  const cells = board.cells.filter(cell => cell.month === month);
  const openCells = cells.filter(cell => cell.status === 'open');
  const failures = openCells.flatMap(cell => cell.failedChecks);
  const blockerCount = failures.filter(failure => failure.isRequired).length;
  const sumTasks = (key: 'totalCount' | 'signedOffCount' | 'overdueCount') =>
    cells.reduce((sum, cell) => sum + cell.tasks[key], 0);
  const [taskCount, overdueCount] = [sumTasks('totalCount'), sumTasks('overdueCount')];
  return (
    <CardGrid minItemWidth={140} maxColumnCount={4}>
      <KpiTile
        label="Health score"
        value={formatScore(health)}
        caption={formatPassedCount(health)}
        trend={board.months.map(({ percent }) => String(percent ?? 0))}
      />
      <KpiTile
        label="Entities closed"
        color="green"
        value={`${cells.length - openCells.length} of ${cells.length}`}
        caption={
          health.isClosed
            ? 'The month is locked'
            : `${openCells.filter(cell => cell.isReady).length || 'None'} ready to close`
        }
      />
      <KpiTile
        label="Blocking the close"
        color="purple"
        value={blockerCount > 0 ? formatCount(blockerCount, 'check') : 'Nothing'}
        caption={`${failures.length - blockerCount || 'Nothing'} more to review`}
      />
      <KpiTile
        label="Tasks signed off"
        value={taskCount > 0 ? `${sumTasks('signedOffCount')} of ${taskCount}` : 'No tasks'}
        caption={taskCount > 0 ? `${overdueCount || 'None'} overdue` : 'Add them in a checklist'}
      />
    </CardGrid>
  );
}

const Board = memo(function CloseCenterBoard({ board, month }: { board: CloseBoard; month: string }) {
  useDisplayFormats();
  const navigation = useAppNavigation();
  const openChecklist = (cell: { entityId: string; month: string }) =>
    navigation.navigate('CloseChecklist', { entityId: cell.entityId, month: cell.month });
  return (
    <>
      <MonthTiles board={board} month={month} />
      <Section title={`Checklists for ${formatMonth(month)}`} icon="format-list-checks">
        <CardGrid minItemWidth={300} maxColumnCount={3}>
          {board.cells
            .filter(cell => cell.month === month)
            .map(cell => (
              <EntityCloseCard key={cell.entityId} cell={cell} onPress={() => openChecklist(cell)} />
            ))}
        </CardGrid>
      </Section>
      <Section title="Health by month" icon="view-grid-outline">
        <BoardGrid board={board} selectedMonth={month} onPressCell={openChecklist} />
      </Section>
    </>
  );
});

function BoardSkeleton() {
  return (
    <SkeletonGroup>
      <View style={tw`gap-4`}>
        <CardGrid minItemWidth={140} maxColumnCount={4}>
          {[0, 1, 2, 3].map(index => (
            <Skeleton key={index} height={104} />
          ))}
        </CardGrid>
        <Skeleton height={180} />
        <Skeleton height={240} />
      </View>
    </SkeletonGroup>
  );
}

export default function CloseCenterScreen({ route, navigation }: RouteProps<'CloseCenter'>) {
  const { orgId, entityParam, today } = useEntityScope();
  const currentMonth = shiftMonth(today, 0);
  const requestedMonth = route.params?.month;
  const month = requestedMonth && isIsoDate(`${requestedMonth}-01`) ? requestedMonth : shiftMonth(today, -1);
  // The board also shows the month after the chosen one, once that has begun.
  const through = month < currentMonth ? shiftMonth(month, 1) : month;
  const query = useGetCloseBoard(orgId, { entity: entityParam, through });
  const packageAction = useClosePackage(entityParam, month);
  return (
    <DetailScreen
      title="Close center"
      actions={[packageAction && { ...packageAction, isPrimary: true }]}
      header={
        <ContextStrip>
          <ContextSelect
            icon="calendar-check-outline"
            title="Month"
            label={`${formatMonth(month)} close`}
            options={listMonthOptions(query.data?.firstMonth ?? month, currentMonth)}
            value={month}
            onChange={value => navigation.setParams({ month: value })}
          />
        </ContextStrip>
      }
      query={query}
      skeleton={<BoardSkeleton />}
      isFullWidth
    >
      {board => <Board board={board} month={month} />}
    </DetailScreen>
  );
}
