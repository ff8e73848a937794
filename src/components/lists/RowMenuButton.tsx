import { View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { IconButton } from '../primitives/IconButton';
import { ActionMenu, getPresentActions, type ActionList } from '../sheets/ActionMenu';
import { tw } from '../tw';

/** Takes the space of a row's checkbox or menu button, so that columns stay aligned. */
export function ControlSpacer() {
  return <View style={tw`w-9`} />;
}

export function RowMenuButton({ title, actions }: { title: string; actions: ActionList }) {
  const menu = useDisclosure();
  if (getPresentActions(actions).length === 0) {
    return <ControlSpacer />;
  }
  return (
    <>
      <IconButton
        size="small"
        icon="dots-vertical"
        label={`Actions for ${title}`}
        color="textSecondary"
        onPress={menu.open}
      />
      <ActionMenu title={title} actions={actions} {...menu.props} />
    </>
  );
}
