import { View } from 'react-native';
import type { CommandCenter, SetupProgress } from '../../api/generated/api.schemas';
import {
  Avatar,
  Badge,
  Card,
  EmptyState,
  ListRow,
  ProgressBar,
  Section,
  Text,
  tw,
  type IconName,
} from '../../components';
import type { SectionName } from '../../navigation/types';
import { navigateToSection, useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { usePreferences } from '../settings/usePreferences';

const EMPTY_BOOKS_MESSAGE = 'Figures, trends and insights appear here as soon as the first entry is posted.';

interface SetupStep {
  key: keyof SetupProgress;
  label: string;
  description: string;
  icon: IconName;
  route: SectionName;
}

// prettier-ignore
const STEPS: SetupStep[] = [
  { key: 'hasInvoice', label: 'Create first invoice', description: 'Bill a customer and get paid', icon: 'file-document-outline', route: 'NewInvoice' },
  { key: 'hasBill', label: 'Enter first bill', description: 'Record what you owe a vendor', icon: 'clipboard-text-outline', route: 'NewBill' },
  { key: 'hasBankAccount', label: 'Add a bank account', description: 'Import its statements and reconcile', icon: 'bank-outline', route: 'BankAccounts' },
  { key: 'hasJournal', label: 'Import your books', description: 'Opening balances and entries from CSV or Excel', icon: 'file-import-outline', route: 'Imports' },
  { key: 'hasTeam', label: 'Invite your team', description: 'Give each person a role and their entities', icon: 'account-plus-outline', route: 'InviteMember' },
];

/** The steps that the member can take, until all are done or they put the list away. Empty books always have it. */
export function SetupChecklist({ figures: { setup, hasEntries } }: { figures: CommandCenter }) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { preferences, changePreferences } = usePreferences();
  const steps = STEPS.filter(step => canOpenRoute(step.route));
  const doneCount = steps.filter(step => setup[step.key]).length;
  if (hasEntries && (doneCount === steps.length || preferences?.isSetupHidden !== false)) {
    return null;
  }
  if (steps.length === 0) {
    return (
      <Card>
        <EmptyState isCompact icon="chart-line" title="The books are empty" message={EMPTY_BOOKS_MESSAGE} />
      </Card>
    );
  }
  return (
    <Section
      title="Get your books started"
      icon="flag-outline"
      action={hasEntries && { label: 'Hide', onPress: () => changePreferences({ isSetupHidden: true }) }}
    >
      <Card isPadded={false}>
        <View style={tw`gap-2 border-b border-border px-4 py-3`}>
          <Text weight="medium">{`${doneCount} of ${steps.length} done`}</Text>
          <ProgressBar label="Setup" percent={(100 * doneCount) / steps.length} color="success" />
          {!hasEntries && <Text variant="secondary">{EMPTY_BOOKS_MESSAGE}</Text>}
        </View>
        <View style={tw`-mb-px`}>
          {steps.map(({ key, label, description, icon, route }) =>
            setup[key] ? (
              <ListRow
                key={key}
                leading={<Avatar icon="check" tone="success" />}
                title={<Text color="textSecondary">{label}</Text>}
                badge={<Badge label="Done" tone="success" />}
              />
            ) : (
              <ListRow
                key={key}
                leading={<Avatar icon={icon} />}
                title={label}
                facts={[description]}
                onPress={() => navigateToSection(navigation, route)}
                showsChevron
              />
            ),
          )}
        </View>
      </Card>
    </Section>
  );
}
