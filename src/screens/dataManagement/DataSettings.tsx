import { SettingsGroup, SettingsRow } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDate } from '../../utils/dates';
import { useIsAdmin } from './useIsAdmin';

export function DataSettings() {
  const navigation = useAppNavigation();
  const { deletionDate } = useOrganization();
  const isAdmin = useIsAdmin();
  return (
    <SettingsGroup title="Your data">
      {isAdmin && (
        <>
          <SettingsRow
            icon="tray-arrow-down"
            label="Export data"
            description="Every record and attachment, in one archive"
            onPress={() => navigation.navigate('ExportData')}
          />
          <SettingsRow
            icon="delete-outline"
            label="Delete organization"
            description={
              deletionDate ? `Scheduled for ${formatDate(deletionDate)}` : 'Removes everything after 30 days'
            }
            isDestructive
            onPress={() => navigation.navigate('DeleteOrganization')}
          />
        </>
      )}
      <SettingsRow
        icon="account-remove-outline"
        label="Delete account"
        description="Erases your name and e-mail address"
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsGroup>
  );
}
