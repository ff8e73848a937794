import { useState, type Ref } from 'react';
import { Pressable, type PressableProps, type Role, type StyleProp, type View, type ViewStyle } from 'react-native';
import { getKeyDownProps } from '../fields/keyboard';
import { tw } from '../tw';

const highlights = {
  light: tw`bg-primaryTint`,
  dark: tw`bg-onPrimaryOverlay`,
  deep: tw`bg-primaryDeep`,
  opacity: tw`opacity-90`,
};

/** A browser presses these with Space, which react-native-web does only for a button. */
const SPACE_KEY_ROLES: readonly Role[] = ['checkbox', 'radio', 'tab'];

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: (() => void) | undefined;
  style?: StyleProp<ViewStyle>;
  /** Hover and press feedback: `light` on white, `dark` on navy, `deep` on a navy bar, `opacity` on a filled shape. */
  highlight?: keyof typeof highlights;
  ref?: Ref<View>;
}

/** A pressable area with the app's hover and press feedback. */
export function Touchable({ style, highlight = 'light', role = 'button', ...props }: TouchableProps) {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      {...getKeyDownProps(key => key === ' ' && SPACE_KEY_ROLES.includes(role) && !props.disabled && props.onPress)}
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
