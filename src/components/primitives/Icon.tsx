import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { colors, type ColorName } from '../../constants/theme';
import type { IconName } from './iconNames';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon = memo(function DecorativeIcon({ name, size = 20, color = 'primary' }: IconProps) {
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
});
