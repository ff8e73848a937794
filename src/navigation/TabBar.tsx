import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable, tw } from '../components';
import { useIsWide } from '../hooks/useIsWide';
import { MenuBadge } from './MenuBadge';
import { useSectionControls, type TabNavigatorProps } from './useSectionControls';
import { useVisibleMenu, type VisibleTab } from './visibleMenu';

function TabButton({ tab, isActive, onPress }: { tab: VisibleTab; isActive: boolean; onPress: () => void }) {
  const color = isActive ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={tab.label}
      aria-selected={isActive}
      onPress={onPress}
      style={tw`min-h-14 flex-1 items-center justify-center gap-0.5 py-1`}
    >
      <View>
        <Icon name={tab.icon} size={24} color={color} />
        <View style={tw`absolute -top-1 left-3.5`}>
          <MenuBadge links={tab.links} />
        </View>
      </View>
      <Text variant="caption" weight={isActive ? 'bold' : 'regular'} color={color} numberOfLines={1}>
        {tab.label}
      </Text>
    </Touchable>
  );
}

export function TabBar(props: TabNavigatorProps) {
  const { activeSection, hidesTabBar, openSection } = useSectionControls(props);
  const { tabs } = useVisibleMenu();
  const insets = useSafeAreaInsets();
  if (useIsWide() || hidesTabBar) {
    return null;
  }
  if (tabs.length < 2) {
    return <View style={{ height: insets.bottom }} />;
  }
  return (
    <View role="navigation" aria-label="Tabs" style={tw`border-t border-border bg-surface`}>
      <View
        role="tablist"
        style={[tw`flex-row`, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        {tabs.map(tab => (
          <TabButton
            key={tab.id}
            tab={tab}
            isActive={[tab, ...tab.links].some(({ route }) => route === activeSection)}
            onPress={() => openSection(tab.route)}
          />
        ))}
      </View>
    </View>
  );
}
