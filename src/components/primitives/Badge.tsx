import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '../../constants/theme';
import { mergeClasses, tw } from '../tw';
import { Icon } from './Icon';
import type { IconName } from './iconNames';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'info', icon }: BadgeProps) {
  const { foreground, background } = tones[tone];
  return (
    // The outer row keeps the pill from stretching in a column, and centered in a row.
    <View style={tw`max-w-full flex-row items-center`}>
      <View style={mergeClasses(`shrink flex-row items-center gap-1 rounded-tile px-2 py-px bg-${background}`)}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="secondary" weight="medium" color={foreground} style={tw`shrink`}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A wrapping row of badges or chips. */
export function BadgeRow({ children }: PropsWithChildren) {
  return <View style={tw`flex-row flex-wrap items-center gap-2`}>{children}</View>;
}
