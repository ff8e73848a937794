import { View } from 'react-native';
import type { CloseCheck, PeriodReadiness } from '../../api/generated/api.schemas';
import { Avatar, Badge, Card, ListRow, Section, tw } from '../../components';

function CheckRow({ check: { label, message, status, isRequired } }: { check: CloseCheck }) {
  const isPassed = status === 'passed';
  const tone = isPassed ? 'success' : isRequired ? 'danger' : 'warning';
  return (
    <ListRow
      leading={<Avatar icon={isPassed ? 'check' : 'alert-outline'} tone={tone} />}
      title={label}
      facts={[message]}
      badge={<Badge tone={tone} label={isPassed ? 'Passed' : 'To do'} />}
    />
  );
}

export function ReadinessChecks({ readiness }: { readiness: PeriodReadiness }) {
  const checks = readiness.checks.filter(check => check.status !== 'not_applicable');
  return (
    <Section title={readiness.isReady ? 'Ready to close' : 'Not ready to close'} icon="format-list-checks">
      <Card isPadded={false}>
        <View style={tw`-mb-px`}>
          {checks.map(check => (
            <CheckRow key={check.key} check={check} />
          ))}
        </View>
      </Card>
    </Section>
  );
}
