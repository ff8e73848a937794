import { View } from 'react-native';
import type { RecordReference, TimeEntry, Timesheet } from '../../../api/generated/api.schemas';
import { Card, Icon, mergeClasses, Text, Touchable, tw } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatNumber } from '../../../utils/money';
import { compareText } from '../../../utils/text';
import { formatHours, formatLongDay, formatShortDay, listWeekDates, sumHours } from '../timeDisplay';

const NAME_CELL = 'flex-3 justify-center px-4 py-2';
const HOURS_CELL = 'min-h-11 flex-1 items-center justify-center';

export interface JobWeek {
  job: RecordReference;
  entries: TimeEntry[];
}

/** The entries by job, in the order of the jobs' names. */
export function groupByJob(entries: readonly TimeEntry[]): JobWeek[] {
  const jobs = new Map(entries.map(({ job }) => [job.id, job]));
  return [...jobs.values()]
    .sort((first, second) => compareText(first.name, second.name))
    .map(job => ({ job, entries: entries.filter(entry => entry.jobId === job.id) }));
}

interface WeekGridProps {
  week: Timesheet;
  onAddTime: (date: string, jobId?: string) => void;
}

function JobCell({ week, onAddTime, row, date }: WeekGridProps & { row: JobWeek; date: string }) {
  const navigation = useAppNavigation();
  const style = mergeClasses(HOURS_CELL, 'border-l border-border', date === useEntityScope().today && 'bg-primaryTint');
  const entries = row.entries.filter(entry => entry.date === date);
  const cellName = `${row.job.name}, ${formatLongDay(date)}`;
  if (entries.length === 0) {
    return week.canAddTime ? (
      <Touchable aria-label={`Add time: ${cellName}`} onPress={() => onAddTime(date, row.job.id)} style={style}>
        <Icon name="plus" size={16} color="primaryMuted" />
      </Touchable>
    ) : (
      <View style={style} />
    );
  }
  const openEntries = () =>
    entries.length === 1
      ? navigation.navigate('TimeEntry', { id: entries[0].id })
      : navigation.navigate('TimeEntries', { userId: week.userId, jobId: row.job.id, from: date, to: date });
  return (
    <Touchable aria-label={`${cellName}, ${formatHours(sumHours(entries))}`} onPress={openEntries} style={style}>
      <Text variant="subtitle" color="primary">
        {formatNumber(sumHours(entries))}
      </Text>
    </Touchable>
  );
}

/** Hours by job and day, for a wide screen. An empty cell adds time, and a filled one opens it. */
export function WeekGrid(props: WeekGridProps) {
  const { week } = props;
  const dates = listWeekDates(week.from);
  const dayTotals = dates.map(date => sumHours(week.entries.filter(entry => entry.date === date)));
  return (
    <Card isPadded={false}>
      <View style={tw`flex-row bg-primarySurface`}>
        {['Job', ...dates.map(formatShortDay), 'Total'].map((title, index) => (
          <View key={title} style={mergeClasses(index === 0 ? NAME_CELL : HOURS_CELL)}>
            <Text variant="secondary" weight="medium" color="primary">
              {title}
            </Text>
          </View>
        ))}
      </View>
      {groupByJob(week.entries).map(row => (
        <View key={row.job.id} style={tw`flex-row border-t border-border`}>
          <View style={mergeClasses(NAME_CELL)}>
            <Text weight="medium">{row.job.name}</Text>
            {row.job.code && <Text variant="secondary">{row.job.code}</Text>}
          </View>
          {dates.map(date => (
            <JobCell key={date} {...props} row={row} date={date} />
          ))}
          <View style={mergeClasses(HOURS_CELL, 'border-l border-border')}>
            <Text variant="subtitle">{formatNumber(sumHours(row.entries))}</Text>
          </View>
        </View>
      ))}
      <View style={tw`flex-row bg-primary`}>
        {['Total hours', ...[...dayTotals, week.hours].map(hours => formatNumber(hours))].map((text, index) => (
          <View key={index} style={mergeClasses(index === 0 ? NAME_CELL : HOURS_CELL)}>
            <Text variant="subtitle" color="onPrimary">
              {text}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
