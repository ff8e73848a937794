import { View } from 'react-native';
import type { CloseBoardCell } from '../../../api/generated/api.schemas';
import { Badge, Card, Divider, Icon, ProgressRing, Text, tw, type IconName } from '../../../components';
import { tones, type Tone } from '../../../constants/theme';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { formatFailure, formatPassedCount, formatTaskCounts, getCloseState } from '../closeDisplay';

function Finding({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }) {
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <Icon name={icon} size={18} color={tones[tone].foreground} />
      <Text style={tw`flex-1`}>{text}</Text>
    </View>
  );
}

/** One entity's score for the month, with what is left to do. */
export function EntityCloseCard({ cell, onPress }: { cell: CloseBoardCell; onPress: () => void }) {
  const { name, today } = useEntityScope(cell.entityId);
  const { health, failedChecks, tasks } = cell;
  const state = getCloseState({ ...cell, isClosed: cell.status === 'closed' }, today);
  return (
    <Card onPress={onPress} style={tw`gap-3 p-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        <ProgressRing
          label={`Health score of ${name}`}
          percent={health.percent ?? 0}
          color={failedChecks.length === 0 ? 'success' : 'primary'}
        />
        <View style={tw`flex-1 gap-1`}>
          <Text variant="subtitle">{name}</Text>
          <Badge {...state} />
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      <Divider />
      <View style={tw`gap-2`}>
        {failedChecks.map(failure => (
          <Finding
            key={failure.key}
            icon={failure.isRequired ? 'alert-circle-outline' : 'alert-outline'}
            tone={failure.isRequired ? 'danger' : 'warning'}
            text={formatFailure(failure)}
          />
        ))}
        <Finding icon="check-circle-outline" tone="success" text={formatPassedCount(health)} />
        {tasks.totalCount > 0 && (
          <Finding
            icon="clipboard-check-outline"
            tone={tasks.overdueCount > 0 ? 'warning' : 'info'}
            text={formatTaskCounts(tasks)}
          />
        )}
      </View>
    </Card>
  );
}
