import { View } from 'react-native';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useIsTextEnlarged } from '../../hooks/useIsTextEnlarged';
import { useGutter, useIsWide } from '../../hooks/useIsWide';
import { Button, getDisabledReason } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { getPresentActions, type ActionList } from '../sheets/ActionMenu';
import { mergeClasses, tw } from '../tw';

interface ActionRowProps {
  /** The main action goes last. */
  actions: ActionList;
}

/** Buttons that share the width on a phone and align right on a wide screen. Each disabled reason shows once. */
export function ActionRow(props: ActionRowProps) {
  const isWide = useIsWide();
  const { isOnline } = useConnectionStatus();
  const actions = getPresentActions(props.actions);
  const reasons = new Set(actions.flatMap(action => getDisabledReason(action, isOnline) || []));
  const phoneStyle = useIsTextEnlarged() || actions.length > 2 ? tw`grow` : tw`flex-1`;
  return (
    <View style={mergeClasses('gap-2', isWide && 'flex-row items-center justify-end gap-4')}>
      {reasons.size > 0 && (
        <Text variant="secondary" align={isWide ? 'right' : 'center'} style={isWide && tw`flex-1`}>
          {[...reasons].join(' · ')}
        </Text>
      )}
      <View style={tw`shrink flex-row flex-wrap justify-end gap-2`}>
        {actions.map(action => (
          <Button
            key={action.label}
            {...action}
            isDisabled={action.isDisabled || Boolean(getDisabledReason(action, isOnline))}
            disabledReason={undefined}
            needsConnection={false}
            style={isWide ? tw`min-w-24` : phoneStyle}
          />
        ))}
      </View>
    </View>
  );
}

/** An ActionRow pinned at the bottom of a screen. `maxWidth` aligns it with centered content. */
export function ActionBar({ actions, maxWidth }: ActionRowProps & { maxWidth?: number }) {
  const gutter = useGutter();
  if (getPresentActions(actions).length === 0) {
    return null;
  }
  return (
    <View style={[tw`border-t border-border bg-surface py-3`, { paddingHorizontal: gutter }]}>
      <View style={[tw`w-full self-center`, { maxWidth }]}>
        <ActionRow actions={actions} />
      </View>
    </View>
  );
}
