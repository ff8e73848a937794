import { memo, useCallback, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Icon, mergeClasses, Text, Touchable, tw, type IconName } from '../components';
import { useIsWide } from '../hooks/useIsWide';
import type { MenuGroup, MenuLink } from './menu';
import { MenuBadge } from './MenuBadge';
import type { RouteName, SectionName } from './types';
import { getEntryLinks, isMenuGroup, useVisibleMenu } from './visibleMenu';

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

interface LinkProps {
  link: MenuLink;
  isActive: boolean;
  onSelect: (section: SectionName) => void;
}

const TopLink = memo(function SidebarTopLink({ link, isActive, onSelect }: LinkProps) {
  return (
    <SidebarRow
      label={link.label}
      icon={link.icon}
      isActive={isActive}
      badge={<MenuBadge links={[link]} />}
      onPress={() => onSelect(link.route)}
    />
  );
});

const NestedLink = memo(function SidebarNestedLink({ link, isActive, onSelect }: LinkProps) {
  const isWide = useIsWide();
  return (
    <Touchable
      aria-label={link.label}
      aria-current={isActive ? 'page' : undefined}
      highlight="opacity"
      onPress={() => onSelect(link.route)}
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
});

interface GroupProps {
  group: MenuGroup;
  /** Undefined while the active section is in another group. */
  activeSection: RouteName | undefined;
  isExpanded: boolean;
  onToggle: (group: MenuGroup) => void;
  onSelect: (section: SectionName) => void;
  onExpandedLayout: (layout: LayoutRectangle) => void;
}

const Group = memo(function SidebarGroup(props: GroupProps) {
  const { group, activeSection, isExpanded, onToggle, onSelect, onExpandedLayout } = props;
  return (
    <View onLayout={({ nativeEvent }) => isExpanded && onExpandedLayout(nativeEvent.layout)}>
      <SidebarRow
        label={group.label}
        icon={group.icon}
        isActive={activeSection !== undefined}
        isExpanded={isExpanded}
        badge={!isExpanded && <MenuBadge links={group.links} />}
        onPress={() => onToggle(group)}
      />
      {isExpanded && (
        <View style={tw`gap-1 pb-1 pl-8.5 pr-2.5`}>
          {group.links.map(link => (
            <NestedLink key={link.route} link={link} isActive={link.route === activeSection} onSelect={onSelect} />
          ))}
        </View>
      )}
    </View>
  );
});

/** A toggle lasts until the next navigation, after which only the active group is expanded. */
function useToggledGroups(activeSection: RouteName) {
  const [toggles, setToggles] = useState<{ section: RouteName; labels: readonly string[] }>();
  if (toggles && toggles.section !== activeSection) {
    setToggles(undefined);
  }
  const toggledLabels = toggles?.labels ?? [];
  const toggleGroup = useLatestCallback(({ label }: MenuGroup) => {
    const otherLabels = toggledLabels.filter(other => other !== label);
    setToggles({
      section: activeSection,
      labels: toggledLabels.includes(label) ? otherLabels : [...otherLabels, label],
    });
  });
  return { toggledLabels, toggleGroup };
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
  const scrollIntoView = useCallback(({ y, height }: LayoutRectangle) => {
    // The scroll view's own layout can arrive after its child's.
    requestAnimationFrame(() => {
      const offset = Math.min(y, Math.max(viewport.current.offset, y + height - viewport.current.height));
      scrollView.current?.scrollTo({ y: offset, animated: false });
    });
  }, []);
  return { scrollProps, scrollIntoView };
}

interface SidebarMenuProps {
  activeSection: RouteName;
  onSelect: (section: SectionName) => void;
}

export function SidebarMenu({ activeSection, onSelect }: SidebarMenuProps) {
  const { scrollProps, scrollIntoView } = useScrollIntoView();
  const { toggledLabels, toggleGroup } = useToggledGroups(activeSection);
  const rows = useVisibleMenu().entries.map(entry => {
    const isActive = getEntryLinks(entry).some(link => link.route === activeSection);
    return isMenuGroup(entry) ? (
      <Group
        key={entry.label}
        group={entry}
        activeSection={isActive ? activeSection : undefined}
        isExpanded={isActive !== toggledLabels.includes(entry.label)}
        onToggle={toggleGroup}
        onSelect={onSelect}
        onExpandedLayout={scrollIntoView}
      />
    ) : (
      <TopLink key={entry.label} link={entry} isActive={isActive} onSelect={onSelect} />
    );
  });
  return (
    <ScrollView {...scrollProps} contentContainerStyle={tw`px-4 pb-2`}>
      {rows}
    </ScrollView>
  );
}
