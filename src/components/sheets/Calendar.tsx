import { View } from 'react-native';
import { useLazyModule } from '../../hooks/useLazyModule';
import { EmptyState } from '../feedback/EmptyState';
import { tw } from '../tw';
import type { CalendarProps } from './CalendarGrid';

const loadCalendarGrid = () => import('./CalendarGrid');

export function Calendar(props: CalendarProps) {
  const { module, hasFailed } = useLazyModule(loadCalendarGrid);
  return (
    <View style={tw`min-h-77`}>
      {module && <module.CalendarGrid {...props} />}
      {hasFailed && (
        <EmptyState
          isCompact
          icon="cloud-off-outline"
          title="The calendar didn't load"
          message="Type the date instead."
        />
      )}
    </View>
  );
}
