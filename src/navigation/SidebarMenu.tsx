import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { Icon, mergeClasses, Text, Touchable, tw, type IconName } from '../components';
import { useIsWide } from '../hooks/useIsWide';
import type { MenuGroup, MenuLink } from './menu';
import { MenuBadge } from './MenuBadge';
import type { RouteName, SectionName } from './types';
import { isMenuGroup, useVisibleMenu } from './visibleMenu';

interface SidebarRowProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isActive?: boolean;
  /** Set for a group's heading. */
  isExpanded?: boolean;
  badge?: ReactNode;
}

export function SidebarRow({ label, icon, onPress, isActive = false, isExpanded, badge }: SidebarRowProps) {
  const isWide = useIsWide();
  const color = isActive ? 'accent' : 'onPrimarySecondary';
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      aria-current={isActive && isExpanded === undefined ? 'page' : undefined}
      highlight="dark"
      onPress={onPress}
      style={mergeClasses('min-h-12 flex-row items-center gap-3 rounded-card px-2.5', isWide && 'min-h-10')}
    >
      <Icon name={icon} size={22} color={color} />
      <Text variant="subtitle" weight={isActive ? 'medium' : 'regular'} color={color} style={tw`flex-1`}>
        {label}
      </Text>
      {badge}
      {isExpanded !== undefined && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color={color} />}
    </Touchable>
  );
}

function NestedLink({ link, isActive, onPress }: { link: MenuLink; isActive: boolean; onPress: () => void }) {
  const isWide = useIsWide();
  return (
    <Touchable
      aria-label={link.label}
      aria-current={isActive ? 'page' : undefined}
      highlight="opacity"
      onPress={onPress}
      style={mergeClasses(
        'min-h-11 flex-row items-center gap-2 rounded-input bg-onPrimaryOverlay px-2.5',
        isWide && 'min-h-8',
      )}
    >
      <Text color={isActive ? 'accent' : 'onPrimary'} weight={isActive ? 'medium' : 'regular'} style={tw`flex-1`}>
        {link.label}
      </Text>
      <MenuBadge links={[link]} />
    </Touchable>
  );
}

interface SidebarMenuProps {
  activeSection: RouteName;
  onSelect: (section: SectionName) => void;
}

interface SidebarGroupProps extends SidebarMenuProps {
  group: MenuGroup;
  onExpandedLayout: (layout: LayoutRectangle) => void;
}

function SidebarGroup({ group, activeSection, onSelect, onExpandedLayout }: SidebarGroupProps) {
  const isActive = group.links.some(link => link.route === activeSection);
  // A toggle lasts until the next navigation, after which only the active group is expanded.
  const [toggle, setToggle] = useState<{ section: RouteName; isExpanded: boolean }>();
  const isExpanded = toggle?.section === activeSection ? toggle.isExpanded : isActive;
  return (
    <View onLayout={({ nativeEvent }) => isExpanded && onExpandedLayout(nativeEvent.layout)}>
      <SidebarRow
        label={group.label}
        icon={group.icon}
        isActive={isActive}
        isExpanded={isExpanded}
        badge={!isExpanded && <MenuBadge links={group.links} />}
        onPress={() => setToggle({ section: activeSection, isExpanded: !isExpanded })}
      />
      {isExpanded && (
        <View style={tw`gap-1 pb-1 pl-8.5 pr-2.5`}>
          {group.links.map(link => (
            <NestedLink
              key={link.route}
              link={link}
              isActive={link.route === activeSection}
              onPress={() => onSelect(link.route)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** `scrollIntoView` brings a child into view, or its start if it is taller than the view. */
function useScrollIntoView() {
  const scrollView = useRef<ScrollView>(null);
  const viewport = useRef({ offset: 0, height: Infinity });
  const scrollProps: ComponentProps<typeof ScrollView> & { ref: typeof scrollView } = {
    ref: scrollView,
    scrollEventThrottle: 100,
    onLayout: ({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y),
  };
  function scrollIntoView({ y, height }: LayoutRectangle) {
    // The scroll view's own layout can arrive after its child's.
    requestAnimationFrame(() => {
      const offset = Math.min(y, Math.max(viewport.current.offset, y + height - viewport.current.height));
      scrollView.current?.scrollTo({ y: offset, animated: false });
    });
  }
  return { scrollProps, scrollIntoView };
}

export function SidebarMenu({ activeSection, onSelect }: SidebarMenuProps) {
  const { scrollProps, scrollIntoView } = useScrollIntoView();
  const rows = useVisibleMenu().entries.map(entry =>
    isMenuGroup(entry) ? (
      <SidebarGroup
        key={entry.label}
        group={entry}
        activeSection={activeSection}
        onSelect={onSelect}
        onExpandedLayout={scrollIntoView}
      />
    ) : (
      <SidebarRow
        key={entry.label}
        label={entry.label}
        icon={entry.icon}
        isActive={entry.route === activeSection}
        badge={<MenuBadge links={[entry]} />}
        onPress={() => onSelect(entry.route)}
      />
    ),
  );
  return (
    <ScrollView {...scrollProps} contentContainerStyle={tw`px-4 pb-2`}>
      {rows}
    </ScrollView>
  );
}
