import { createContext, useContext } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { colors, fontFamily, fontSizes, fontWeights, type ColorName } from '../../constants/theme';

const variants = StyleSheet.create({
  caption: { fontSize: fontSizes.caption, lineHeight: 16, color: colors.textSecondary },
  overline: {
    fontSize: fontSizes.caption,
    lineHeight: 16,
    fontWeight: fontWeights.medium,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    color: colors.textSecondary,
  },
  secondary: { fontSize: fontSizes.secondary, lineHeight: 18, color: colors.textSecondary },
  body: { fontSize: fontSizes.body, lineHeight: 20 },
  subtitle: { fontSize: fontSizes.subtitle, lineHeight: 21, fontWeight: fontWeights.medium },
  title: { fontSize: fontSizes.title, lineHeight: 23, fontWeight: fontWeights.medium },
  headline: { fontSize: fontSizes.headline, lineHeight: 27, fontWeight: fontWeights.bold },
  display: { fontSize: fontSizes.display, lineHeight: 34, fontWeight: fontWeights.bold },
});

const styles = StyleSheet.create({ base: { fontFamily, color: colors.text, fontVariant: ['tabular-nums'] } });

function createStyles<TKey extends string, TValue>(
  tokens: Record<TKey, TValue>,
  toStyle: (value: TValue) => TextStyle,
) {
  const entries = Object.entries<TValue>(tokens).map(([key, value]) => [key, toStyle(value)]);
  return StyleSheet.create<Record<TKey, TextStyle>>(Object.fromEntries(entries));
}

const colorStyles = createStyles(colors, color => ({ color }));
const weightStyles = createStyles(fontWeights, fontWeight => ({ fontWeight }));
const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export type TextVariant = keyof typeof variants;

export interface TextProps extends NativeTextProps {
  /** Defaults to `body`. Text nested in another Text inherits the outer style instead. */
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fontWeights;
  align?: keyof typeof alignStyles;
}

const IsNestedContext = createContext(false);

export function Text({ variant, color, weight, align, style, ...props }: TextProps) {
  const isNested = useContext(IsNestedContext);
  return (
    <IsNestedContext.Provider value>
      <NativeText
        {...props}
        style={[
          !isNested && styles.base,
          variant ? variants[variant] : !isNested && variants.body,
          color && colorStyles[color],
          weight && weightStyles[weight],
          align && alignStyles[align],
          style,
        ]}
      />
    </IsNestedContext.Provider>
  );
}
