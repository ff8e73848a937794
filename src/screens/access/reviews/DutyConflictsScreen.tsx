import { View } from 'react-native';
import { useGetDutyConflicts } from '../../../api/generated/access-reviews';
import type { ConflictedPerson, DutyConflictFinding } from '../../../api/generated/api.schemas';
import {
  Avatar,
  Badge,
  Card,
  ContextPeriod,
  ContextStrip,
  DetailScreen,
  ListRow,
  Section,
  Text,
  tw,
} from '../../../components';
import { useReportExport, useReportPeriod } from '../../../components/report';
import { useEntityScope } from '../../../hooks/useEntityScope';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatShortDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { PostingRules } from './PostingRules';

function PersonRow({ person }: { person: ConflictedPerson }) {
  const navigation = useAppNavigation();
  const { userId, name, roleName, holdsBoth, useCount, lastUsedAt, recordLabels } = person;
  const canOpen = useCanOpenRoute()('Member') && Boolean(roleName);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      facts={[
        roleName ?? 'Former member',
        holdsBoth ? 'Holds both' : 'No longer holds both',
        lastUsedAt && `Last on ${formatShortDate(lastUsedAt)}: ${recordLabels.join(', ')}`,
      ]}
      badge={
        useCount > 0 ? (
          <Badge label={`Used ${formatCount(useCount, 'time')}`} tone="danger" />
        ) : (
          <Badge label="Not used" tone="neutral" />
        )
      }
      onPress={canOpen ? () => navigation.navigate('Member', { userId }) : undefined}
    />
  );
}

function ConflictSection({ finding: { name, risk, people } }: { finding: DutyConflictFinding }) {
  return (
    <Section title={name} icon="scale-unbalanced">
      <Text variant="secondary">{risk}</Text>
      <Card isPadded={false}>
        {people.map(person => (
          <PersonRow key={person.userId} person={person} />
        ))}
        {people.length === 0 && <Text style={tw`p-4`}>Nobody holds or has used both duties.</Text>}
      </Card>
    </Section>
  );
}

export default function DutyConflictsScreen({ route, navigation }: RouteProps<'DutyConflicts'>) {
  const { orgId, entityParam, fiscalStartMonth } = useEntityScope();
  const period = useReportPeriod(route.params);
  const params = { entity: entityParam, ...period };
  const query = useGetDutyConflicts(orgId, params);
  const { exportAction, exportSheet } = useReportExport({ url: `/orgs/${orgId}/duty-conflicts/export`, params });
  return (
    <DetailScreen
      title="Conflicting duties"
      query={query}
      actions={[exportAction]}
      header={
        <ContextStrip>
          <ContextPeriod
            value={period}
            fiscalStartMonth={fiscalStartMonth}
            onChange={range => navigation.setParams(range)}
          />
        </ContextStrip>
      }
    >
      {({ conflicts }) => (
        <View style={tw`gap-4`}>
          {conflicts.map(finding => (
            <ConflictSection key={finding.key} finding={finding} />
          ))}
          <PostingRules />
          {exportSheet}
        </View>
      )}
    </DetailScreen>
  );
}
