import { View } from 'react-native';
import type { ImportKindDescription } from '../../api/generated/api.schemas';
import { useListImportKinds } from '../../api/generated/imports';
import {
  Avatar,
  Card,
  CardGrid,
  Icon,
  QueryBoundary,
  RefreshErrorBanner,
  Screen,
  ScrollBody,
  Section,
  Text,
  tw,
  type IconName,
} from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ImportHistory, useImportHistory } from './ImportHistory';
import { KIND_PRESENTATIONS, MIGRATION_KINDS } from './kinds';

function KindCard({ kind, onPress }: { kind: ImportKindDescription; onPress: () => void }) {
  return (
    <Card onPress={onPress} style={tw`flex-row items-center gap-3`}>
      <Avatar icon={KIND_PRESENTATIONS[kind.kind].icon} size={44} />
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="subtitle">{kind.title}</Text>
        <Text variant="secondary">{kind.description}</Text>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}

function KindSection({ title, icon, kinds }: { title: string; icon: IconName; kinds: ImportKindDescription[] }) {
  const navigation = useAppNavigation();
  return (
    kinds.length > 0 && (
      <Section title={title} icon={icon}>
        <CardGrid minItemWidth={300} maxColumnCount={3}>
          {kinds.map(kind => (
            <KindCard
              key={kind.kind}
              kind={kind}
              onPress={() => navigation.navigate('ImportFile', { kind: kind.kind })}
            />
          ))}
        </CardGrid>
      </Section>
    )
  );
}

export default function ImportsScreen() {
  const kindsQuery = useListImportKinds(useOrganization().orgId);
  const historyQuery = useImportHistory();
  return (
    <Screen
      title="Imports"
      dataUpdatedAt={historyQuery.dataUpdatedAt}
      header={<RefreshErrorBanner query={historyQuery} />}
    >
      <ScrollBody onRefresh={() => Promise.all([kindsQuery.refetch(), historyQuery.refetch()])}>
        <QueryBoundary query={kindsQuery}>
          {({ items }) => {
            // The server can be newer than the installed app.
            const kinds = items.filter(({ kind }) => kind in KIND_PRESENTATIONS);
            return (
              <>
                <KindSection
                  title="Move in from another system"
                  icon="file-import-outline"
                  kinds={MIGRATION_KINDS.flatMap(name => kinds.filter(({ kind }) => kind === name))}
                />
                <KindSection
                  title="Import at any time"
                  icon="repeat"
                  kinds={kinds.filter(({ kind }) => !MIGRATION_KINDS.includes(kind))}
                />
                <Section title="Past imports" icon="history">
                  <ImportHistory query={historyQuery} kinds={items} />
                </Section>
              </>
            );
          }}
        </QueryBoundary>
      </ScrollBody>
    </Screen>
  );
}
