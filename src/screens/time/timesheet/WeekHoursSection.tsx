import { View } from 'react-native';
import { Card, QueryBoundary, Section, Skeleton, SkeletonGroup, Text, tw } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatHours } from '../timeDisplay';
import { useTimeOptionsQuery, useWeekQuery } from '../timeQueries';
import { WeekBars } from './WeekBars';

function WeekHours() {
  const navigation = useAppNavigation();
  const query = useWeekQuery(useEntityScope().today);
  useTimeOptionsQuery();
  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={180} />
    </SkeletonGroup>
  );
  return (
    <Section
      title="This week's hours"
      icon="clock-outline"
      action={{ label: 'Add time', icon: 'plus', onPress: () => navigation.navigate('NewTimeEntry') }}
    >
      <QueryBoundary query={query} skeleton={skeleton} isCompact>
        {week => (
          <Card style={tw`gap-1`}>
            <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
              <Text variant="headline">{formatHours(week.hours)}</Text>
              <Text variant="secondary">{`${formatHours(week.billableHours)} billable`}</Text>
            </View>
            <WeekBars week={week} onPressDay={date => navigation.navigate('Timesheet', { date })} />
          </Card>
        )}
      </QueryBoundary>
    </Section>
  );
}

/** For the Home screen. */
export function WeekHoursSection() {
  return useHasPermission('time.create') && <WeekHours />;
}
