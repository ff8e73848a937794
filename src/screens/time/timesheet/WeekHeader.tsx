import { View } from 'react-native';
import {
  Button,
  ContextItem,
  ContextStrip,
  DateSheet,
  IconButton,
  mergeClasses,
  tw,
  type Action,
} from '../../../components';
import { ContextMember } from '../../../components/records';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useIsWide } from '../../../hooks/useIsWide';
import { useProfile } from '../../../hooks/useOrganization';
import { formatDateRange } from '../../../utils/dates';
import { DAYS_PER_WEEK, listWeekDates, shiftDate } from '../timeDisplay';
import { useCanViewAllTime } from '../timeQueries';

interface WeekHeaderProps {
  date: string;
  userId: string | undefined;
  /** Shown on a wide screen. A phone has it in the app bar. */
  copyAction: Action | false;
  onChange: (changes: { date?: string; userId?: string }) => void;
}

export function WeekHeader({ date, userId, copyAction, onChange }: WeekHeaderProps) {
  const { today } = useEntityScope();
  const ownId = useProfile().id;
  const isWide = useIsWide();
  const dateSheet = useDisclosure();
  const dates = listWeekDates(date);
  const label = formatDateRange({ from: dates[0], to: dates[DAYS_PER_WEEK - 1] });
  const moveWeek = (weekCount: number) => onChange({ date: shiftDate(date, weekCount * DAYS_PER_WEEK) });
  return (
    <ContextStrip trailing={copyAction && <Button {...copyAction} size="small" variant="secondary" />}>
      {useCanViewAllTime() && (
        <ContextMember
          title="Person"
          clearLabel="Your time"
          userId={userId}
          onChange={id => onChange({ userId: id === ownId ? undefined : id })}
        />
      )}
      <View style={mergeClasses('flex-row items-center', !isWide && '-mr-3')}>
        <View style={!isWide && tw`mr-2 flex-1`}>
          <ContextItem icon="calendar-blank-outline" title="Week" label={label} onPress={dateSheet.open} />
        </View>
        <IconButton icon="chevron-left" label="Previous week" onPress={() => moveWeek(-1)} />
        <IconButton icon="chevron-right" label="Next week" onPress={() => moveWeek(1)} />
      </View>
      {isWide && !dates.includes(today) && (
        <Button size="small" variant="secondary" label="This week" onPress={() => onChange({ date: undefined })} />
      )}
      <DateSheet title="Go to a day" value={date} onChange={day => onChange({ date: day })} {...dateSheet.props} />
    </ContextStrip>
  );
}
