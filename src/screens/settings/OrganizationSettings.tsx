import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCount } from '../../utils/text';
import { SettingsGroup, SettingsRow } from './SettingsRow';

export function OrganizationSettings() {
  const navigation = useAppNavigation();
  const { entities } = useOrganization();
  if (!useHasPermission('organization.manage')) {
    return null;
  }
  return (
    <SettingsGroup title="Organization">
      <SettingsRow
        icon="office-building-outline"
        label="Entities"
        description={formatCount(entities.length, 'entity', 'entities')}
        onPress={() => navigation.navigate('Entities')}
      />
      <SettingsRow
        icon="sitemap-outline"
        label="Group settings"
        description="The currency and fiscal year of consolidated reports"
        onPress={() => navigation.navigate('GroupSettings')}
      />
    </SettingsGroup>
  );
}
