import { Screen, ScrollBody } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { DataSettings } from '../dataManagement/DataSettings';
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
        <DataSettings />
      </ScrollBody>
    </Screen>
  );
}
