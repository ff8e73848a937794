import { View } from 'react-native';
import type { DataSummary } from '../../api/generated/api.schemas';
import { Avatar, Card, FactList, Icon, Section, Text, tw, type IconName } from '../../components';
import { formatFileSize } from '../../components/records/attachmentFiles';
import type { Tone } from '../../constants/theme';
import { formatNumber } from '../../utils/money';

export interface Point {
  icon: IconName;
  text: string;
}

/** Short statements, each behind an icon. */
export function PointList({ points }: { points: readonly (Point | false)[] }) {
  return (
    <View style={tw`gap-3 py-1`}>
      {points.map(
        point =>
          point && (
            <View key={point.text} style={tw`flex-row gap-3`}>
              <Icon name={point.icon} size={20} color="textSecondary" />
              <Text style={tw`flex-1`}>{point.text}</Text>
            </View>
          ),
      )}
    </View>
  );
}

interface IntroductionProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function Introduction({ icon, tone, title, message }: IntroductionProps) {
  return (
    <View style={tw`items-center gap-1 px-2 pb-2 pt-3`}>
      <Avatar icon={icon} tone={tone} size={64} />
      <Text role="heading" aria-level={2} variant="title" weight="bold" align="center" style={tw`mt-2`}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={tw`max-w-120`}>
        {message}
      </Text>
    </View>
  );
}

export function SummarySection({ title, summary }: { title: string; summary: DataSummary }) {
  const { attachmentCount, attachmentByteCount } = summary;
  const attachmentSize = attachmentCount > 0 ? ` (${formatFileSize(attachmentByteCount)})` : '';
  return (
    <Section title={title}>
      <Card>
        <FactList
          facts={[
            { label: 'Entities', value: formatNumber(summary.entityCount) },
            { label: 'Members', value: formatNumber(summary.memberCount) },
            { label: 'Journal entries', value: formatNumber(summary.journalEntryCount) },
            { label: 'Audit events', value: formatNumber(summary.auditEventCount) },
            { label: 'Attachments', value: `${formatNumber(attachmentCount)}${attachmentSize}` },
          ]}
        />
        <Text variant="secondary">
          Also every invoice, bill, payment, request, time entry, product, asset, customer and vendor.
        </Text>
      </Card>
    </Section>
  );
}
