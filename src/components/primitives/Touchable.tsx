import { useState, type Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { tw } from '../tw';

const highlights = {
  light: tw`bg-primaryTint`,
  dark: tw`bg-onPrimaryOverlay`,
  opacity: tw`opacity-90`,
};

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Hover and press feedback: `light` on white, `dark` on navy, `opacity` on a filled shape. */
  highlight?: keyof typeof highlights;
  ref?: Ref<View>;
}

/** A pressable area with the app's hover and press feedback. */
export function Touchable({ style, highlight = 'light', role = 'button', ...props }: TouchableProps) {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      {...props}
      role={role}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        style,
        (isHovered || pressed) && !props.disabled && highlights[highlight],
        pressed && tw`opacity-75`,
      ]}
    />
  );
}
