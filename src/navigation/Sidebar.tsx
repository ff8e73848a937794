import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, Icon, Logo, Text, Touchable, tw } from '../components';
import { useEntityScope } from '../hooks/useEntityScope';
import { useOrganization, useProfile } from '../hooks/useOrganization';
import { useSignOut } from '../screens/drafts/useSignOut';
import { SidebarMenu, SidebarRow } from './SidebarMenu';
import type { SectionName } from './types';
import type { SectionControls } from './useSectionControls';

function ProfileCard({ onPress }: { onPress: () => void }) {
  const { name, invitations } = useProfile();
  const { organizationName, roleName } = useOrganization();
  return (
    <Touchable
      aria-label={`Profile and organizations: ${organizationName}`}
      highlight="opacity"
      onPress={onPress}
      style={tw`flex-row items-center gap-1 rounded-tile bg-onPrimaryOverlay py-2.5 pl-3.5 pr-2.5`}
    >
      <View style={tw`flex-1`}>
        <Text weight="bold" color="onPrimary" numberOfLines={1}>
          {organizationName}
        </Text>
        <Text variant="secondary" color="onPrimarySecondary" numberOfLines={2}>
          {name} · {roleName}
        </Text>
      </View>
      {invitations.length > 0 && <CountBadge count={invitations.length} />}
      <Icon name="chevron-right" size={18} color="onPrimarySecondary" />
    </Touchable>
  );
}

function EntitySelector({ onPress }: { onPress: () => void }) {
  const { name } = useEntityScope();
  return (
    <Touchable
      aria-label={`Switch entity: ${name}`}
      highlight="dark"
      onPress={onPress}
      style={tw`min-h-11 flex-row items-center gap-2 rounded-input border border-primaryBorder px-2.5`}
    >
      <Icon name="domain" size={18} color="onPrimary" />
      <Text color="onPrimary" numberOfLines={1} style={tw`flex-1`}>
        {name}
      </Text>
      <Icon name="chevron-down" size={18} color="onPrimary" />
    </Touchable>
  );
}

interface SidebarHeaderProps {
  onSelect: (section: SectionName) => void;
  onClose: () => void;
  onOpenEntitySwitcher: () => void;
}

const Header = memo(function SidebarHeader({ onSelect, onClose, onOpenEntitySwitcher }: SidebarHeaderProps) {
  return (
    <View style={tw`gap-2.5 px-4 pb-2 pt-4`}>
      <View style={tw`pb-1 pl-1.5`}>
        <Logo color="onPrimary" showsName />
      </View>
      <ProfileCard onPress={() => onSelect('Profile')} />
      <EntitySelector
        onPress={() => {
          onClose();
          onOpenEntitySwitcher();
        }}
      />
    </View>
  );
});

const Footer = memo(function SidebarFooter({ leaveScreen }: Pick<SectionControls, 'leaveScreen'>) {
  const { requestSignOut, signOutDialog } = useSignOut();
  return (
    <View style={tw`mx-4 border-t border-onPrimaryOverlay py-2`}>
      <SidebarRow label="Sign out" icon="logout" onPress={() => leaveScreen(requestSignOut)} />
      {signOutDialog}
    </View>
  );
});

interface SidebarProps {
  controls: SectionControls;
  onClose: () => void;
  onOpenEntitySwitcher: () => void;
}

/** It renders on every navigation, so its parts are memoized. */
export function Sidebar({ controls, onClose, onOpenEntitySwitcher }: SidebarProps) {
  const { activeSection, openSection, leaveScreen } = controls;
  const insets = useSafeAreaInsets();
  const selectSection = useCallback(
    (section: SectionName) => {
      onClose();
      openSection(section);
    },
    [onClose, openSection],
  );
  return (
    <View
      role="navigation"
      aria-label="Menu"
      style={[tw`flex-1`, { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }]}
    >
      <Header onSelect={selectSection} onClose={onClose} onOpenEntitySwitcher={onOpenEntitySwitcher} />
      <SidebarMenu activeSection={activeSection} onSelect={selectSection} />
      <Footer leaveScreen={leaveScreen} />
    </View>
  );
}
