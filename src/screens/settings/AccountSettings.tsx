import { Avatar, ListRow, SettingsGroup, SettingsRow } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useProfile } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDisplayFormats } from '../../utils/displayFormats';
import { joinFacts } from '../../utils/text';
import { MailSettingsSheet } from '../notifications/MailSettingsSheet';
import { formatDateExample, formatNumberExample } from './formatExamples';

export function AccountSettings() {
  const navigation = useAppNavigation();
  const { name, email } = useProfile();
  const { dateFormat, numberFormat } = useDisplayFormats();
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
        icon="calendar-blank-outline"
        label="Dates and numbers"
        description={joinFacts([formatDateExample(dateFormat), formatNumberExample(numberFormat)])}
        onPress={() => navigation.navigate('Formats')}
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
        description="Review them, and sign any of them out"
        onPress={() => navigation.navigate('Devices')}
      />
      {mailSheet.isOpen && <MailSettingsSheet onClose={mailSheet.close} />}
    </SettingsGroup>
  );
}
