import { SettingsGroup, SettingsRow, type IconName } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import type { SectionName } from '../../navigation/types';
import { navigateToSection, useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { OrganizationNameSheet } from './OrganizationNameSheet';

// prettier-ignore
const LINKS: { route: SectionName; icon: IconName; label: string; description: string }[] = [
  { route: 'Entities', icon: 'office-building-outline', label: 'Entities', description: 'Your companies and their currencies' },
  { route: 'GroupSettings', icon: 'sitemap-outline', label: 'Group settings', description: 'The consolidated currency and fiscal year' },
  { route: 'Members', icon: 'account-group-outline', label: 'Members and roles', description: 'Who has access, and to what' },
  { route: 'ApprovalPolicies', icon: 'source-branch', label: 'Approval policies', description: 'Who approves which spend' },
  { route: 'SpendSettings', icon: 'tune-variant', label: 'Rates and caps', description: 'Mileage, per diem and spending caps' },
  { route: 'InvoiceDetails', icon: 'file-document-outline', label: 'Invoice details', description: 'Logo, address and payment instructions' },
];

/** The organization's settings that the member may open. */
export function OrganizationSettings() {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { organizationName, hasPartialScope } = useOrganization();
  const canRename = useHasPermission('organization.manage') && !hasPartialScope;
  const nameSheet = useDisclosure();
  const links = LINKS.filter(({ route }) => canOpenRoute(route));
  if (links.length === 0) {
    return null;
  }
  return (
    <SettingsGroup title="Organization">
      {canRename && <SettingsRow icon="domain" label="Name" description={organizationName} onPress={nameSheet.open} />}
      {links.map(({ route, ...row }) => (
        <SettingsRow key={route} {...row} onPress={() => navigateToSection(navigation, route)} />
      ))}
      {nameSheet.isOpen && <OrganizationNameSheet onClose={nameSheet.close} />}
    </SettingsGroup>
  );
}
