import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ActionList } from '../sheets/ActionMenu';
import { mergeClasses, tw } from '../tw';
import { AppBarActions, type AppBarAction } from './AppBarActions';
import { AppChromeContext, RecordPaneContext } from './contexts';

export interface AppBarProps {
  title: string;
  /** Replaces the entity switcher, for a screen that belongs to one record or to the whole organization. */
  subtitle?: string;
  /** Defaults to `back` above the first screen of a stack, and otherwise to `menu`. */
  leading?: 'menu' | 'back' | 'close' | 'none';
  /** Replaces `navigation.goBack`. */
  onBack?: () => void;
  /** On a phone, those that do not fit in two slots move into the menu. */
  actions?: ActionList<AppBarAction>;
  /** Listed behind a "More actions" button. */
  menuActions?: ActionList;
}

function useLeadingButton({ leading, onBack }: AppBarProps, isWide: boolean) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const { openDrawer } = useContext(AppChromeContext);
  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  const goBack = onBack ?? (() => navigation?.goBack());
  switch (leading ?? (isPushed || onBack ? 'back' : 'menu')) {
    case 'back':
      return { icon: 'arrow-left', label: 'Back', onPress: goBack } as const;
    case 'close':
      return { icon: 'close', label: 'Close', onPress: goBack } as const;
    case 'menu':
      return openDrawer && !isWide ? ({ icon: 'menu', label: 'Open menu', onPress: openDrawer } as const) : null;
    case 'none':
      return null;
  }
}

function TitleBlock({ title, subtitle, isWide }: { title: string; subtitle?: string; isWide: boolean }) {
  const { entityLabel, openEntitySwitcher } = useContext(AppChromeContext);
  // On a wide screen the sidebar shows the entity.
  const shownSubtitle = subtitle ?? (isWide ? undefined : entityLabel);
  const subtitleText = shownSubtitle ? (
    <Text variant="secondary" color="onPrimarySecondary" numberOfLines={1} style={tw`shrink`}>
      {shownSubtitle}
    </Text>
  ) : null;
  return (
    <View style={tw`flex-1 items-start py-1`}>
      <Text role="heading" aria-level={1} variant="title" color="onPrimary" numberOfLines={1} style={tw`max-w-full`}>
        {title}
      </Text>
      {subtitleText && subtitle === undefined && openEntitySwitcher ? (
        <Touchable
          aria-label={`Switch entity: ${entityLabel}`}
          onPress={openEntitySwitcher}
          highlight="opacity"
          style={tw`-mb-1 -mt-5.5 max-w-full flex-row items-center gap-0.5 pb-1 pt-5.5`}
        >
          {subtitleText}
          <Icon name="chevron-down" size={16} color="onPrimarySecondary" />
        </Touchable>
      ) : (
        subtitleText
      )}
    </View>
  );
}

function PaneHeader({ title, subtitle, actions, menuActions, onClose }: AppBarProps & { onClose: () => void }) {
  return (
    <View style={tw`min-h-14 flex-row items-center border-b border-border bg-surface pl-6 pr-3`}>
      <View style={tw`flex-1 py-1`}>
        <Text role="heading" aria-level={2} variant="title" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      <AppBarActions actions={actions} menuActions={menuActions} color="primary" isWide />
      <IconButton icon="close" label="Close record" color="textSecondary" onPress={onClose} />
    </View>
  );
}

export function AppBar(props: AppBarProps) {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const pane = useContext(RecordPaneContext);
  const { trailing } = useContext(AppChromeContext);
  const leadingButton = useLeadingButton(props, isWide);
  if (pane) {
    return <PaneHeader {...props} onClose={pane.close} />;
  }
  return (
    <View style={[tw`bg-primary`, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View
        style={[
          mergeClasses(
            'flex-row items-center gap-1.5 pl-4 pr-1.5',
            isWide && 'pl-6 pr-4',
            leadingButton && (isWide ? 'pl-3' : 'pl-1.5'),
          ),
          { minHeight: sizes.appBarHeight },
        ]}
      >
        {leadingButton && <IconButton {...leadingButton} color="onPrimary" />}
        <TitleBlock title={props.title} subtitle={props.subtitle} isWide={isWide} />
        <AppBarActions actions={props.actions} menuActions={props.menuActions} color="onPrimary" isWide={isWide} />
        {isWide && trailing}
      </View>
    </View>
  );
}
