import type { TimeEntry, Timesheet } from '../../../api/generated/api.schemas';
import {
  Button,
  Card,
  CardGrid,
  DataTable,
  EmptyState,
  FactList,
  Section,
  StatTile,
  type Action,
} from '../../../components';
import { useIsWide } from '../../../hooks/useIsWide';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { calculatePercent, formatPercent } from '../../../utils/money';
import { formatHours, formatLongDay, sumHours } from '../timeDisplay';
import { useEntryColumns } from '../useEntryColumns';
import { WeekBars } from './WeekBars';
import { groupByJob, WeekGrid } from './WeekGrid';

interface WeekContentProps {
  week: Timesheet;
  /** The selected day. */
  date: string;
  copyAction: Action | false;
  onSelectDay: (date: string) => void;
  onAddTime: (date: string, jobId?: string) => void;
}

function EntryTable({ entries, showsDate }: { entries: TimeEntry[]; showsDate: boolean }) {
  const navigation = useAppNavigation();
  return (
    <DataTable
      items={entries}
      columns={useEntryColumns({ showsDate })}
      getKey={entry => entry.id}
      onPressItem={({ id }) => navigation.navigate('TimeEntry', { id })}
    />
  );
}

function EmptyWeek({ week, date, copyAction, onAddTime }: WeekContentProps) {
  return (
    <Card>
      <EmptyState
        isCompact
        icon="clock-outline"
        title="No time this week"
        message={week.canAddTime ? 'Add hours to a job. It also works without a connection.' : undefined}
        action={week.canAddTime && { label: 'Add hours', onPress: () => onAddTime(date) }}
        secondaryAction={copyAction}
      />
    </Card>
  );
}

function WeekTotals({ week }: { week: Timesheet }) {
  return (
    <CardGrid minItemWidth={100} maxColumnCount={3}>
      <StatTile label="Week total" value={formatHours(week.hours)} />
      <StatTile label="Billable" value={formatHours(week.billableHours)} />
      <StatTile
        label="Billable share"
        value={formatPercent(calculatePercent(week.billableHours, week.hours), { decimals: 0 })}
      />
    </CardGrid>
  );
}

function SelectedDay({ week, date, onAddTime }: WeekContentProps) {
  const entries = week.entries.filter(entry => entry.date === date);
  return (
    <Section title={formatLongDay(date)} icon="calendar-outline">
      {entries.length > 0 ? (
        <EntryTable entries={entries} showsDate={false} />
      ) : (
        <Card>
          <FactList facts={[{ label: 'No time on this day', value: formatHours('0') }]} />
        </Card>
      )}
      {week.canAddTime && <Button label="Add hours" icon="plus" variant="secondary" onPress={() => onAddTime(date)} />}
    </Section>
  );
}

function PhoneWeek(props: WeekContentProps) {
  const { week, date, onSelectDay } = props;
  const jobFacts = groupByJob(week.entries).map(row => ({
    label: row.job.name,
    value: formatHours(sumHours(row.entries)),
  }));
  return (
    <>
      <Card>
        <WeekBars week={week} selectedDate={date} onPressDay={onSelectDay} />
      </Card>
      {week.entries.length === 0 ? (
        <EmptyWeek {...props} />
      ) : (
        <>
          <WeekTotals week={week} />
          <SelectedDay {...props} />
          <Section title="Week by job" icon="briefcase-outline">
            <Card>
              <FactList facts={jobFacts} />
            </Card>
          </Section>
        </>
      )}
    </>
  );
}

/** One day at a time on a phone, and a grid of jobs and days on a wide screen. */
export function WeekContent(props: WeekContentProps) {
  const { week, onAddTime } = props;
  if (!useIsWide()) {
    return <PhoneWeek {...props} />;
  }
  if (week.entries.length === 0) {
    return <EmptyWeek {...props} />;
  }
  return (
    <>
      <WeekTotals week={week} />
      <WeekGrid week={week} onAddTime={onAddTime} />
      <Section title="Entries" icon="format-list-bulleted">
        <EntryTable entries={week.entries} showsDate />
      </Section>
    </>
  );
}
