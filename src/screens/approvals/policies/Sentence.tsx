import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { FieldFrame, Icon, mergeClasses, OptionSheet, Text, Touchable, tw, type Option } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';

interface SentenceProps {
  /** Before and after the words, such as a step's number and its menu button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  error?: string;
}

/** A line of words and `SentenceButton`s that wraps like text. */
export function Sentence({ leading, trailing, error, children }: PropsWithChildren<SentenceProps>) {
  return (
    <View style={tw`flex-row items-start gap-2`}>
      {leading}
      <FieldFrame label="" isLabelHidden error={error} style={tw`flex-1`}>
        <View style={tw`min-h-9 flex-row flex-wrap items-center gap-2`}>{children}</View>
      </FieldFrame>
      {trailing}
    </View>
  );
}

export function Words({ children }: PropsWithChildren) {
  return (
    <Text variant="subtitle" weight="regular" style={tw`shrink`}>
      {children}
    </Text>
  );
}

interface SentenceButtonProps {
  /** What it chooses. Part of the accessible name. */
  title: string;
  /** Without a value it shows `placeholder`. */
  valueLabel: string | undefined;
  placeholder?: string;
  onPress: () => void;
}

/** A part of a sentence that the user can change. */
export function SentenceButton({ title, valueLabel, placeholder = 'choose', onPress }: SentenceButtonProps) {
  const label = valueLabel || placeholder;
  return (
    <Touchable
      aria-label={`${title}: ${label}`}
      hitSlop={4}
      onPress={() => onPress()}
      style={mergeClasses(
        'min-h-9 max-w-full flex-row items-center gap-1 rounded-card border py-1 pl-2.5 pr-1.5',
        valueLabel ? 'border-primaryBorder bg-primarySurface' : 'border-dashed border-inputBorder',
      )}
    >
      <Text variant="subtitle" color="primary" style={tw`shrink`}>
        {label}
      </Text>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

interface SentenceSelectProps extends Pick<SentenceButtonProps, 'title' | 'placeholder'> {
  options: readonly Option[];
  value: string;
  onChange: (value: string) => void;
}

export function SentenceSelect({ placeholder, ...props }: SentenceSelectProps) {
  const sheet = useDisclosure();
  const valueLabel = props.options.find(option => option.value === props.value)?.label;
  return (
    <>
      <SentenceButton title={props.title} valueLabel={valueLabel} placeholder={placeholder} onPress={sheet.open} />
      <OptionSheet {...props} {...sheet.props} />
    </>
  );
}
