import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../primitives/Touchable';
import { mergeClasses, tw } from '../tw';

export interface RowFrameProps {
  onPress?: () => void;
  /** Marks a checked row, or the row whose record is open beside the list. */
  isHighlighted?: boolean;
  /** Controls before and after the pressable area, such as a checkbox and a menu button. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The divider, highlight and press area that list rows and table rows share. */
export function RowFrame(props: PropsWithChildren<RowFrameProps & { contentStyle: StyleProp<ViewStyle> }>) {
  const { onPress, isHighlighted, leadingControl, trailingControl, children } = props;
  const contentStyle = [
    mergeClasses('flex-1 px-4', Boolean(leadingControl) && 'pl-1', Boolean(trailingControl) && 'pr-1'),
    props.contentStyle,
  ];
  return (
    <View
      style={[
        mergeClasses('flex-row border-b border-border bg-surface', isHighlighted && 'bg-primarySurface'),
        props.style,
      ]}
    >
      {leadingControl ? <View style={tw`justify-center pl-2`}>{leadingControl}</View> : null}
      {onPress ? (
        <Touchable onPress={() => onPress()} highlight={isHighlighted ? 'opacity' : 'light'} style={contentStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={contentStyle}>{children}</View>
      )}
      {trailingControl ? <View style={tw`justify-center pr-2`}>{trailingControl}</View> : null}
    </View>
  );
}
