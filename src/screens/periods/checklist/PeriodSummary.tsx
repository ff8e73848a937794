import { View } from 'react-native';
import type { Period, PeriodReadiness } from '../../../api/generated/api.schemas';
import { Banner, Card, FactList, ProgressRing, Section, Text, tw } from '../../../components';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatMonth } from '../../../utils/dates';
import { formatNumber } from '../../../utils/money';
import { getMonthRange } from '../../../utils/periods';
import { formatActorAndTime, formatCount } from '../../../utils/text';
import { formatPassedCount } from '../closeDisplay';

export interface ChecklistProps {
  period: Period;
  readiness: PeriodReadiness;
}

function describeReadiness({ period, readiness }: ChecklistProps): { title: string; detail: string } {
  if (period.status === 'closed') {
    const detail = readiness.isAsClosed
      ? 'The checks are shown as they stood at the close.'
      : 'The checks are shown as they stand today.';
    return { title: 'Closed', detail };
  }
  const blockerCount = readiness.checks.filter(check => check.isRequired && check.status === 'failed').length;
  return readiness.isReady
    ? { title: 'Ready to close', detail: 'Every required check passes.' }
    : {
        title: 'Not ready to close',
        detail: `${formatCount(blockerCount, 'required check is', 'required checks are')} failing.`,
      };
}

export function ReadinessCard({ period, readiness }: ChecklistProps) {
  const { title, detail } = describeReadiness({ period, readiness });
  const awaitsAdmin = !useHasPermission('periods.close') && period.status === 'open' && readiness.isReady;
  const { health } = readiness;
  const [firstOpenMonth] = readiness.earlierOpenMonths;
  return (
    <Card style={tw`gap-3 p-4`}>
      <View style={tw`flex-row items-center gap-4`}>
        <ProgressRing
          label="Health score"
          percent={health.percent ?? 0}
          color={health.failedCount === 0 ? 'success' : 'primary'}
          size={84}
        />
        <View style={tw`flex-1 gap-0.5`}>
          <Text role="heading" aria-level={2} variant="headline">
            {title}
          </Text>
          <Text>{formatPassedCount(health)}</Text>
          <Text variant="secondary">{detail}</Text>
        </View>
      </View>
      {period.status === 'closed' && period.confirmedNotReady && (
        <Banner
          isInset
          tone="warning"
          message={`${period.closedBy?.name ?? 'An Admin'} confirmed the close although the month was not ready.`}
        />
      )}
      {awaitsAdmin && <Banner isInset tone="success" message="Ask an Admin to close the month." />}
      {firstOpenMonth && <Banner isInset message={`${formatMonth(firstOpenMonth)} is still open.`} />}
    </Card>
  );
}

export function PeriodFacts({ period }: { period: Period }) {
  const navigation = useAppNavigation();
  const canOpenJournals = useCanOpenRoute()('Journals');
  const openJournals = () => navigation.push('Journals', getMonthRange(period.month));
  const isClosed = period.status === 'closed';
  return (
    <Section title="Period" icon="calendar-lock-outline">
      <Card>
        <FactList
          facts={[
            { label: 'Status', value: isClosed ? 'Closed' : 'Open' },
            {
              label: 'Posted entries',
              value: formatNumber(period.entryCount),
              onPress: canOpenJournals && period.entryCount > 0 ? openJournals : undefined,
            },
            { label: isClosed ? 'Closed' : 'Last closed', value: formatActorAndTime(period.closedBy, period.closedAt) },
            { label: 'Closing note', value: period.closeReason },
            { label: 'Closed although', value: period.confirmedNotReady && period.failedChecks.join(' ') },
            { label: 'Last reopened', value: formatActorAndTime(period.reopenedBy, period.reopenedAt) },
            { label: 'Reason for reopening', value: period.reopenReason },
          ]}
        />
      </Card>
    </Section>
  );
}
