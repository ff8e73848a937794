import { View } from 'react-native';
import type { CloseCheck, PeriodReadiness } from '../../api/generated/api.schemas';
import { Avatar, Badge, Card, ListRow, Section, tw } from '../../components';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { getMonthRange } from '../../utils/periods';

function CheckRow({ check, onPress }: { check: CloseCheck; onPress: (() => void) | undefined }) {
  const { label, message, status, isRequired } = check;
  const isPassed = status === 'passed';
  const tone = isPassed ? 'success' : isRequired ? 'danger' : 'warning';
  return (
    <ListRow
      leading={<Avatar icon={isPassed ? 'check' : 'alert-outline'} tone={tone} />}
      title={label}
      facts={[message]}
      onPress={onPress}
      showsChevron={onPress !== undefined}
      badge={<Badge tone={tone} label={isPassed ? 'Passed' : 'To do'} />}
    />
  );
}

interface ReadinessChecksProps {
  readiness: PeriodReadiness;
  entityId: string;
  /** Called before a failed check opens the records at fault. */
  onLeave: () => void;
}

export function ReadinessChecks({ readiness, entityId, onLeave }: ReadinessChecksProps) {
  const navigation = useAppNavigation();
  const canOpenSpend = useCanOpenRoute()('Spend');
  const openPendingRequests = () => {
    onLeave();
    navigation.push('Spend', { view: 'all', status: 'submitted', entityId, to: getMonthRange(readiness.month).to });
  };
  const hasLink = ({ key, status }: CloseCheck) => key === 'approvals' && status === 'failed' && canOpenSpend;
  const checks = readiness.checks.filter(check => check.status !== 'not_applicable');
  return (
    <Section title={readiness.isReady ? 'Ready to close' : 'Not ready to close'} icon="format-list-checks">
      <Card isPadded={false}>
        <View style={tw`-mb-px`}>
          {checks.map(check => (
            <CheckRow key={check.key} check={check} onPress={hasLink(check) ? openPendingRequests : undefined} />
          ))}
        </View>
      </Card>
    </Section>
  );
}
