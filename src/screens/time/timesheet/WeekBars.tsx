import { format } from 'date-fns';
import { View } from 'react-native';
import type { Timesheet } from '../../../api/generated/api.schemas';
import { mergeClasses, Text, Touchable, tw } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { toDate } from '../../../utils/dates';
import { formatNumber, isZero } from '../../../utils/money';
import { formatHours, formatLongDay, listWeekDates, sumHours } from '../timeDisplay';

const FULL_DAY_HOURS = 8;

interface WeekBarsProps {
  week: Timesheet;
  selectedDate?: string;
  onPressDay: (date: string) => void;
}

/** The week's seven days, each with its hours and a bar. */
export function WeekBars({ week, selectedDate, onPressDay }: WeekBarsProps) {
  const { today } = useEntityScope();
  const days = listWeekDates(week.from).map(date => ({
    date,
    hours: sumHours(week.entries.filter(entry => entry.date === date)),
  }));
  const maxHours = Math.max(FULL_DAY_HOURS, ...days.map(({ hours }) => Number(hours)));
  return (
    <View style={tw`-mx-2 flex-row`}>
      {days.map(({ date, hours }) => {
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            aria-label={`${formatLongDay(date)}, ${formatHours(hours)}`}
            aria-current={isSelected ? 'date' : undefined}
            onPress={() => onPressDay(date)}
            style={mergeClasses('flex-1 items-center gap-1 rounded-card py-2', isSelected && 'bg-primarySurface')}
          >
            <Text variant="secondary" weight="medium" color={isZero(hours) ? 'textSecondary' : 'text'}>
              {formatNumber(hours)}
            </Text>
            <View
              style={mergeClasses(
                'h-12 w-3.5 justify-end overflow-hidden rounded-full',
                isSelected ? 'bg-surface' : 'bg-primarySurface',
              )}
            >
              <View style={[tw`rounded-full bg-primary`, { height: `${(Number(hours) / maxHours) * 100}%` }]} />
            </View>
            <Text variant="caption">{format(toDate(date), 'EEE')}</Text>
            <View style={mergeClasses('min-w-6 items-center rounded-full px-1', date === today && 'bg-accent')}>
              <Text weight={isSelected ? 'bold' : 'medium'}>{format(toDate(date), 'd')}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
