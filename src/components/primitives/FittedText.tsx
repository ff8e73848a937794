import { Text, type TextProps } from './Text';

/** One line that shrinks to its parent's width, for a figure in a tile. */
export function FittedText(props: Omit<TextProps, 'children'> & { children: string }) {
  return <Text {...props} numberOfLines={1} adjustsFontSizeToFit />;
}
