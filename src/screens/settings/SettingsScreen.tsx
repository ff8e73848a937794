import { Screen, ScrollBody } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { AccountSettings } from './AccountSettings';
import { DeviceSettings } from './DeviceSettings';
import { OrganizationSettings } from './OrganizationSettings';

export default function SettingsScreen() {
  return (
    <Screen title="Settings" subtitle={useOrganization().organizationName}>
      <ScrollBody isNarrow>
        <AccountSettings />
        <DeviceSettings />
        <OrganizationSettings />
      </ScrollBody>
    </Screen>
  );
}
