import { useContext, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { IsGridItemContext } from '../layout/contexts';
import { mergeClasses, tw } from '../tw';
import { Touchable } from './Touchable';

interface CardProps {
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Set to false for edge-to-edge rows. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, isPadded = true, style }: PropsWithChildren<CardProps>) {
  const fillsCell = useContext(IsGridItemContext);
  const cardStyle = [
    mergeClasses('rounded-card border border-border bg-surface', isPadded ? 'gap-2 p-3' : 'overflow-hidden'),
    fillsCell && tw`grow`,
    style,
  ];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </Touchable>
  );
}

export function Divider() {
  return <View style={tw`h-px bg-border`} />;
}
