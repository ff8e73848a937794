import { tw } from '../tw';
import { Icon } from './Icon';
import type { IconName } from './iconNames';
import { Text, type TextVariant } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: TextVariant;
}

/** A link that takes the space of its text, with a 44 pt touch area. */
export function TextLink({ label, onPress, icon, variant }: TextLinkProps) {
  return (
    <Touchable
      onPress={() => onPress()}
      hitSlop={12}
      highlight="opacity"
      style={tw`shrink flex-row items-center gap-1`}
    >
      {icon && <Icon name={icon} size={16} />}
      <Text variant={variant} weight="medium" color="primary" style={tw`shrink`}>
        {label}
      </Text>
    </Touchable>
  );
}
