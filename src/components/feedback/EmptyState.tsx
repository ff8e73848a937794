import { View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { Avatar } from '../primitives/Avatar';
import { Button, type Action } from '../primitives/Button';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/iconNames';
import { Text } from '../primitives/Text';
import { mergeClasses, tw } from '../tw';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Usually "Create first …". A primary action adds a plus to the icon. */
  action?: Action | false;
  secondaryAction?: Action | false;
  tone?: Tone;
  /** For use inside a card or sheet. */
  isCompact?: boolean;
}

export function EmptyState({ icon, title, message, action, secondaryAction, tone, isCompact }: EmptyStateProps) {
  const showsPlus = !isCompact && action && action.variant === undefined;
  return (
    <View style={mergeClasses('grow items-center justify-center gap-2 px-6 py-10', isCompact && 'gap-1 py-6')}>
      <View style={tw`mb-2`}>
        <Avatar icon={icon} tone={tone} size={isCompact ? 56 : 108} />
        {showsPlus && (
          <View style={tw`absolute bottom-1 right-1 h-8 w-8 items-center justify-center rounded-full bg-accent`}>
            <Icon name="plus" color="text" />
          </View>
        )}
      </View>
      <Text role="heading" aria-level={2} variant={isCompact ? 'subtitle' : 'title'} weight="bold" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={tw`max-w-96`}>
          {message}
        </Text>
      ) : null}
      {action && (
        <Button
          {...action}
          size={isCompact ? 'small' : 'regular'}
          style={mergeClasses('mt-3', !isCompact && 'min-w-55')}
        />
      )}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}
