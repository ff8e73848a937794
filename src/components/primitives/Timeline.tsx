import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { mergeClasses, tw } from '../tw';
import { Icon } from './Icon';
import type { IconName } from './iconNames';
import { Text } from './Text';

const markers = {
  done: { icon: 'check-circle', color: 'success', label: 'Done' },
  current: { icon: 'radiobox-marked', color: 'primary', label: 'Current step' },
  upcoming: { icon: 'radiobox-blank', color: 'inputBorder', label: 'Upcoming' },
  failed: { icon: 'close-circle', color: 'danger', label: 'Stopped' },
  warning: { icon: 'alert-circle-outline', color: 'warning', label: 'Needs attention' },
} satisfies Record<string, { icon: IconName; color: ColorName; label: string }>;

export interface TimelineStep {
  title: string;
  status: keyof typeof markers;
  description?: string;
  /** Replaces the status icon. */
  icon?: IconName;
  content?: ReactNode;
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }) {
  return (
    <View role="list">
      {steps.map((step, index) => {
        const marker = markers[step.status];
        const isLast = index === steps.length - 1;
        return (
          <View key={index} role="listitem" style={tw`flex-row gap-3`}>
            <View accessible role="img" aria-label={marker.label} style={tw`items-center`}>
              <Icon name={step.icon ?? marker.icon} size={22} color={marker.color} />
              {!isLast && <View style={tw`w-0.5 flex-1 bg-primaryBorder`} />}
            </View>
            <View style={mergeClasses('flex-1 gap-0.5 pt-px', !isLast && 'pb-3')}>
              <Text weight="medium">{step.title}</Text>
              {step.description ? <Text variant="secondary">{step.description}</Text> : null}
              {step.content}
            </View>
          </View>
        );
      })}
    </View>
  );
}
