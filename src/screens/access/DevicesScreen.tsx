import { useState } from 'react';
import type { Device } from '../../api/generated/api.schemas';
import { signOutDevice, signOutOtherDevices, useListDevices } from '../../api/generated/profile';
import { NOT_PERSISTED } from '../../api/queryClient';
import { Avatar, Badge, Banner, Card, ConfirmDialog, DetailScreen, ListRow, showToast, Text } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useProfile } from '../../hooks/useOrganization';
import { signOut } from '../../store/sessionActions';
import { formatRelativeTime, formatShortDate } from '../../utils/dates';
import { useUnsentDraftsWarning } from '../drafts/useSignOut';

const DEVICE_ICONS = {
  web: 'monitor',
  ios: 'cellphone',
  android: 'cellphone',
  api: 'key-outline',
  system: 'key-outline',
} as const;

async function signOutOne({ id, name, isCurrent }: Device) {
  if (isCurrent) {
    await signOut();
  } else {
    await signOutDevice(id);
    showToast(`${name} was signed out.`);
  }
}

async function signOutOthers() {
  await signOutOtherDevices();
  showToast('Your other devices were signed out.');
}

function DeviceRow({ device, onPress }: { device: Device; onPress: () => void }) {
  return (
    <ListRow
      leading={<Avatar icon={DEVICE_ICONS[device.client]} />}
      title={device.name}
      facts={[
        !device.isCurrent && `Last used: ${formatRelativeTime(device.lastUsedAt)}`,
        `Signed in ${formatShortDate(device.signedInAt)}`,
        device.address,
      ]}
      badge={device.isCurrent && <Badge label="This device" tone="success" />}
      showsChevron
      onPress={onPress}
    />
  );
}

export default function DevicesScreen() {
  const query = useListDevices({ query: NOT_PERSISTED });
  const [chosenDevice, setChosenDevice] = useState<Device>();
  const othersDialog = useDisclosure();
  const draftsWarning = useUnsentDraftsWarning();
  return (
    <DetailScreen
      title="Signed-in devices"
      subtitle={useProfile().email}
      query={query}
      getPinnedActions={({ items }) => [
        items.length > 1 && {
          label: 'Sign out other devices',
          icon: 'logout',
          variant: 'secondary',
          needsConnection: true,
          onPress: othersDialog.open,
        },
      ]}
    >
      {({ items }) => (
        <>
          <Text variant="secondary">Choose a device that you don't recognize or no longer use to sign it out.</Text>
          <Card isPadded={false}>
            {items.map(device => (
              <DeviceRow key={device.id} device={device} onPress={() => setChosenDevice(device)} />
            ))}
          </Card>
          {chosenDevice && (
            <ConfirmDialog
              isOpen
              title={`Sign out ${chosenDevice.isCurrent ? 'this device' : chosenDevice.name}?`}
              message="It loses access at once, and needs a new code to sign in again."
              confirmLabel="Sign out"
              variant="danger"
              onConfirm={() => signOutOne(chosenDevice)}
              onClose={() => setChosenDevice(undefined)}
            >
              {chosenDevice.isCurrent && draftsWarning && <Banner isInset tone="warning" message={draftsWarning} />}
            </ConfirmDialog>
          )}
          <ConfirmDialog
            {...othersDialog.props}
            title="Sign out your other devices?"
            message="They lose access at once. You stay signed in here."
            confirmLabel="Sign out"
            variant="danger"
            onConfirm={signOutOthers}
          />
        </>
      )}
    </DetailScreen>
  );
}
