import { clsx, type ClassValue } from 'clsx';
import { StyleSheet } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { create, type Style } from 'twrnc';
import { colors, radii } from '../constants/theme';

const borderRadius = Object.fromEntries(Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]));
const tailwind = create({ theme: { extend: { colors, borderRadius } } });

const stylesByClassList = new Map<string, Style>();

/** react-native-web compiles a registered style to CSS classes once, and converts any other style on every render. */
function getRegisteredStyle(classList: string): Style {
  let style = stylesByClassList.get(classList);
  if (!style) {
    style = StyleSheet.create({ style: tailwind.style(classList) }).style;
    stylesByClassList.set(classList, style);
  }
  return style;
}

/** Tailwind classes as a style, with the theme's colors and radii: tw`flex-row bg-surface rounded-card`. */
export function tw(strings: TemplateStringsArray, ...values: string[]): Style {
  return getRegisteredStyle(values.length === 0 ? strings[0] : String.raw(strings, ...values));
}

/** Builds a style from conditional classes. Of two conflicting classes, the later one applies. */
export function mergeClasses(...classes: ClassValue[]): Style {
  return getRegisteredStyle(twMerge(clsx(classes)));
}
