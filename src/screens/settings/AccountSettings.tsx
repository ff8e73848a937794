import { Avatar, ListRow } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useProfile } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MailSettingsSheet } from '../notifications/MailSettingsSheet';
import { SettingsGroup, SettingsRow } from './SettingsRow';

export function AccountSettings() {
  const navigation = useAppNavigation();
  const { name, email } = useProfile();
  const mailSheet = useDisclosure();
  return (
    <SettingsGroup title="Your account">
      <ListRow
        leading={<Avatar name={name ?? email} />}
        title={name}
        facts={[email]}
        showsChevron
        onPress={() => navigation.navigate('Profile')}
      />
      <SettingsRow
        icon="bell-outline"
        label="Notifications"
        description="Choose what is also sent by e-mail"
        onPress={mailSheet.open}
      />
      <SettingsRow
        icon="cellphone"
        label="Signed-in devices"
        description="See where you're signed in, and sign out from here"
        onPress={() => navigation.navigate('Devices')}
      />
      {mailSheet.isOpen && <MailSettingsSheet onClose={mailSheet.close} />}
    </SettingsGroup>
  );
}
