import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { tw } from '../tw';
import type { IconName } from './iconNames';
import { Text, type TextProps } from './Text';
import { TextLink } from './TextLink';

/** Wraps a string or number in Text, and passes an element through. */
export function renderText(content: ReactNode, props: TextProps = {}): ReactNode {
  if (typeof content === 'string' || typeof content === 'number') {
    return content === '' ? null : <Text {...props}>{content}</Text>;
  }
  return content;
}

export interface FactRowProps {
  label: string;
  /** A row without a value is left out. */
  value: ReactNode;
  /** Makes a string value a link. */
  onPress?: () => void;
  icon?: IconName;
}

function hasValue({ value }: FactRowProps): boolean {
  return value != null && value !== false && value !== '';
}

export function FactRow(props: FactRowProps) {
  const { label, value, onPress, icon } = props;
  if (!hasValue(props)) {
    return null;
  }
  return (
    <View style={tw`flex-row flex-wrap items-start gap-x-4 py-1`}>
      <Text variant="secondary" style={tw`pt-px`}>
        {label}
      </Text>
      <View style={tw`max-w-full grow flex-row justify-end`}>
        {onPress && typeof value === 'string' ? (
          <TextLink label={value} icon={icon} onPress={onPress} />
        ) : (
          renderText(value, { align: 'right', selectable: true, style: tw`min-w-0 shrink` })
        )}
      </View>
    </View>
  );
}

export function FactList({ facts }: { facts: readonly (FactRowProps | false | null | undefined)[] }) {
  return <View>{facts.map((fact, index) => fact && <FactRow key={index} {...fact} />)}</View>;
}

/** A FactList in as many columns as fit, so that a wide screen keeps each value near its label. */
export function FactGrid({ facts }: ComponentProps<typeof FactList>) {
  const cellStyle = tw`w-80 max-w-full grow`;
  // The rule ties a value to its own label, and not to the next column's.
  const ruleStyle = useIsWide() && tw`border-b border-border py-1`;
  return (
    <View style={tw`flex-row flex-wrap gap-x-12`}>
      {facts.map(
        (fact, index) =>
          fact &&
          hasValue(fact) && (
            <View key={index} style={[cellStyle, ruleStyle]}>
              <FactRow {...fact} />
            </View>
          ),
      )}
      {/* These keep the cells of an incomplete last row as narrow as the others. */}
      <View style={cellStyle} />
      <View style={cellStyle} />
    </View>
  );
}
