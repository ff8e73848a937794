import { View } from 'react-native';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useDisclosure } from '../../hooks/useDisclosure';
import { showToast } from '../feedback/toast';
import { Button, getDisabledReason, type Action } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import type { IconName } from '../primitives/iconNames';
import { ActionMenu, getPresentActions, type ActionList } from '../sheets/ActionMenu';
import { tw } from '../tw';

const MAX_PHONE_ACTION_COUNT = 2;

export interface AppBarAction extends Action {
  icon: IconName;
  count?: number;
  /** Shows a labelled yellow button on a wide screen. For the screen's main action, such as "New invoice". */
  isPrimary?: boolean;
}

interface AppBarActionsProps {
  actions?: ActionList<AppBarAction>;
  menuActions?: ActionList;
  color: 'onPrimary' | 'primary';
  isWide: boolean;
}

export function AppBarActions({ color, isWide, ...props }: AppBarActionsProps) {
  const { isOnline } = useConnectionStatus();
  const menu = useDisclosure();
  const actions = getPresentActions(props.actions);
  const menuActions = getPresentActions(props.menuActions);
  const fitsInBar = isWide || actions.length + Math.min(menuActions.length, 1) <= MAX_PHONE_ACTION_COUNT;
  const visibleCount = fitsInBar ? actions.length : MAX_PHONE_ACTION_COUNT - 1;
  const overflowActions = [...actions.slice(visibleCount), ...menuActions];

  function renderAction(action: AppBarAction) {
    // The bar has no room for a reason under a button, so a blocked action explains itself when pressed.
    const reason = getDisabledReason(action, isOnline);
    const onPress = reason ? () => showToast(reason, 'warning') : action.onPress;
    const { label, icon, count, isBusy, isDisabled } = action;
    if (isWide && action.isPrimary) {
      const variant = color === 'onPrimary' ? 'accent' : 'secondary';
      return (
        <Button key={label} {...{ label, icon, onPress, isBusy, isDisabled, variant }} size="small" style={tw`mx-2`} />
      );
    }
    return <IconButton key={label} {...{ label, icon, onPress, count, color }} isDisabled={isDisabled || isBusy} />;
  }

  return (
    <View style={tw`flex-row items-center`}>
      {actions.slice(0, visibleCount).map(renderAction)}
      {overflowActions.length > 0 && (
        <IconButton icon="dots-horizontal" label="More actions" color={color} onPress={menu.open} />
      )}
      <ActionMenu title="More actions" actions={overflowActions} {...menu.props} />
    </View>
  );
}
