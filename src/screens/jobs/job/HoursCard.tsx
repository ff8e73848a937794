import Big from 'big.js';
import { View } from 'react-native';
import type { JobPerformance } from '../../../api/generated/api.schemas';
import { Avatar, ChartCard, ProgressBar, Text, Touchable, tw } from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { calculatePercent, sumAmounts } from '../../../utils/money';
import { formatHours } from '../../time/timeDisplay';

const MAX_ROW_COUNT = 6;

/** The people with the most timesheet hours on the job. */
export function HoursCard({ jobId, performance }: { jobId: string; performance: JobPerformance }) {
  const navigation = useAppNavigation();
  const { memberHours, hours } = performance;
  const journalHours = Big(hours ?? 0).minus(sumAmounts(memberHours.map(row => row.hours)));
  return (
    <ChartCard
      title="Hours by person"
      icon="account-clock-outline"
      description={
        journalHours.gt(0) ? `From timesheets. Journals posted ${formatHours(journalHours)} more.` : undefined
      }
      action={{ label: 'See entries', onPress: () => navigation.navigate('TimeEntries', { jobId }) }}
    >
      {memberHours.slice(0, MAX_ROW_COUNT).map(({ member, hours: memberTotal }) => (
        <Touchable
          key={member.userId}
          onPress={() => navigation.navigate('TimeEntries', { jobId, userId: member.userId })}
          style={tw`-mx-2 min-h-11 flex-row items-center gap-3 rounded-input px-2`}
        >
          <Avatar name={member.name} size={32} />
          <View style={tw`flex-1 gap-1`}>
            <View style={tw`flex-row justify-between gap-3`}>
              <Text style={tw`shrink`}>{member.name}</Text>
              <Text weight="medium">{formatHours(memberTotal)}</Text>
            </View>
            <ProgressBar
              label={`Hours of ${member.name}`}
              percent={Number(calculatePercent(memberTotal, memberHours[0].hours))}
            />
          </View>
        </Touchable>
      ))}
    </ChartCard>
  );
}
