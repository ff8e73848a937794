import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { tw } from '../tw';
import type { Action } from './Button';
import { Icon } from './Icon';
import type { IconName } from './iconNames';
import { Text } from './Text';
import { TextLink } from './TextLink';

export interface SectionHeadingProps {
  title: string;
  icon?: IconName;
  action?: Pick<Action, 'label' | 'onPress' | 'icon'> | false;
}

export function SectionHeading({ title, icon, action }: SectionHeadingProps) {
  return (
    <View style={tw`min-h-7 flex-row items-center gap-2`}>
      {icon && <Icon name={icon} />}
      <Text role="heading" aria-level={2} variant="subtitle" weight="bold" color="primary" style={tw`flex-1`}>
        {title}
      </Text>
      {action && <TextLink {...action} variant="secondary" />}
    </View>
  );
}

/** A heading with the cards or rows that belong to it. */
export function Section({ children, ...headingProps }: PropsWithChildren<SectionHeadingProps>) {
  return (
    <View style={tw`gap-2`}>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}
