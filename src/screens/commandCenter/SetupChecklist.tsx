import { View } from 'react-native';
import type { CommandCenter, Permission, SetupProgress } from '../../api/generated/api.schemas';
import {
  Avatar,
  Badge,
  BadgeRow,
  Card,
  Chip,
  EmptyState,
  ListRow,
  ProgressBar,
  Section,
  Text,
  tw,
  type IconName,
} from '../../components';
import type { SectionName } from '../../navigation/types';
import { navigateToSection, useAppNavigation } from '../../navigation/useAppNavigation';
import { useOrganization } from '../../hooks/useOrganization';
import { usePreferences } from '../settings/usePreferences';

const EMPTY_BOOKS_MESSAGE = 'Figures, trends and insights appear here as soon as the first entry is posted.';

interface SetupLink {
  label: string;
  icon: IconName;
  route: SectionName;
  permission: Permission;
}

interface SetupStep extends SetupLink {
  key: keyof SetupProgress;
  description: string;
}

// prettier-ignore
const STEPS: SetupStep[] = [
  { key: 'hasInvoice', label: 'Create first invoice', description: 'Bill a customer and get paid', icon: 'file-document-outline', route: 'NewInvoice', permission: 'invoices.create' },
  { key: 'hasBill', label: 'Enter first bill', description: 'Record what you owe a vendor', icon: 'clipboard-text-outline', route: 'NewBill', permission: 'bills.create' },
  { key: 'hasBankAccount', label: 'Add a bank account', description: 'Import its statements and reconcile', icon: 'bank-outline', route: 'BankAccounts', permission: 'banking.manage' },
  { key: 'hasJournal', label: 'Import your books', description: 'Opening balances and entries from CSV or Excel', icon: 'file-import-outline', route: 'Imports', permission: 'journals.post' },
  { key: 'hasTeam', label: 'Invite your team', description: 'Give each person a role and their entities', icon: 'account-plus-outline', route: 'InviteMember', permission: 'members.manage' },
];

/** Not every organization needs these, so they do not count as steps. */
const OPTIONAL_LINKS: SetupLink[] = [
  { label: 'Other companies', icon: 'domain', route: 'Entities', permission: 'organization.manage' },
  { label: 'Exchange rates', icon: 'swap-horizontal', route: 'Currencies', permission: 'currencies.edit' },
  {
    label: 'Invoice details',
    icon: 'file-document-outline',
    route: 'InvoiceDetails',
    permission: 'organization.manage',
  },
  { label: 'Tax codes', icon: 'percent-outline', route: 'TaxCodes', permission: 'tax_codes.manage' },
];

function OptionalLinks() {
  const navigation = useAppNavigation();
  const { permissions } = useOrganization();
  const links = OPTIONAL_LINKS.filter(link => permissions.includes(link.permission));
  return (
    links.length > 0 && (
      <View style={tw`gap-2 border-t border-border px-4 py-3`}>
        <Text variant="secondary">If you need them</Text>
        <BadgeRow>
          {links.map(({ label, icon, route }) => (
            <Chip key={route} label={label} icon={icon} onPress={() => navigateToSection(navigation, route)} />
          ))}
        </BadgeRow>
      </View>
    )
  );
}

/** The steps that the member can take, until all are done or they put the list away. Empty books always have it. */
export function SetupChecklist({ figures: { setup, hasEntries } }: { figures: CommandCenter }) {
  const navigation = useAppNavigation();
  const { permissions } = useOrganization();
  const { preferences, changePreferences } = usePreferences();
  const steps = STEPS.filter(step => permissions.includes(step.permission));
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
        <OptionalLinks />
      </Card>
    </Section>
  );
}
