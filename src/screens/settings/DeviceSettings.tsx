import { SettingsGroup, SettingsRow } from '../../components';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/ServicesContext';
import { formatCount } from '../../utils/text';
import { useDrafts } from '../drafts/useDrafts';
import { useLockTimeout } from './lockTimeouts';

export function DeviceSettings() {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { deviceUnlock } = useServices();
  const timeout = useLockTimeout();
  const draftCount = useDrafts().length;
  const lockState = timeout ? `Locks ${timeout.label.toLowerCase()}` : 'Off';
  return (
    <SettingsGroup title="This device">
      <SettingsRow
        icon="fingerprint"
        label="App lock"
        description={deviceUnlock ? lockState : 'In the phone app'}
        onPress={() => navigation.navigate('AppLock')}
      />
      {canOpenRoute('UnsentDrafts') && (
        <SettingsRow
          icon="cloud-upload-outline"
          label="Unsent drafts"
          description={draftCount > 0 ? `${formatCount(draftCount, 'draft')} on this device` : 'Everything is sent'}
          onPress={() => navigation.navigate('UnsentDrafts')}
        />
      )}
    </SettingsGroup>
  );
}
