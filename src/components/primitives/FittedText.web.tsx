import type { CSSProperties } from 'react';
import { Text, type TextProps } from './Text';

/** The mean width of a bold figure's characters, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.55;

const containerStyle: CSSProperties = { containerType: 'inline-size', display: 'grid' };

/** A browser has no `adjustsFontSizeToFit`, so the size is a share of the container's width. */
export function FittedText({ children, ...props }: Omit<TextProps, 'children'> & { children: string }) {
  const fontSize = `min(1em, ${100 / (children.length * CHARACTER_WIDTH_RATIO)}cqw)`;
  return (
    <div style={containerStyle}>
      <Text {...props}>
        <span style={{ fontSize }}>{children}</span>
      </Text>
    </div>
  );
}
