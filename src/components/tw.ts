import { clsx, type ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';
import { create } from 'twrnc';
import { colors, radii } from '../constants/theme';

const borderRadius = Object.fromEntries(Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]));

/** Tailwind classes as a style, with the theme's colors and radii: tw`flex-row bg-surface rounded-card`. */
export const tw = create({ theme: { extend: { colors, borderRadius } } });

/** Builds a style from conditional classes. Of two conflicting classes, the later one applies. */
export function mergeClasses(...classes: ClassValue[]) {
  return tw.style(twMerge(clsx(classes)));
}
