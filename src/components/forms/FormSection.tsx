import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useIsTextEnlarged } from '../../hooks/useIsTextEnlarged';
import { useIsWide } from '../../hooks/useIsWide';
import { SectionHeading, type SectionHeadingProps } from '../primitives/SectionHeading';
import { Text } from '../primitives/Text';
import { mergeClasses, tw } from '../tw';

type FormSectionProps = PropsWithChildren<Partial<SectionHeadingProps> & { description?: string }>;

/** A group of fields: a white band on a phone and a card on a wide screen. */
export function FormSection({ title, description, children, ...headingProps }: FormSectionProps) {
  const isWide = useIsWide();
  return (
    <View
      style={mergeClasses(
        'gap-3 border-border bg-surface',
        isWide ? 'gap-4 rounded-card border p-5' : 'border-b px-4 pb-4 pt-3',
      )}
    >
      {title || description ? (
        <View>
          {title ? <SectionHeading title={title} {...headingProps} /> : null}
          {description ? <Text variant="secondary">{description}</Text> : null}
        </View>
      ) : null}
      {children}
    </View>
  );
}

/** Fields side by side in equal widths. A phone with enlarged text stacks them. */
export function FormRow({ children, stacksOnPhone }: PropsWithChildren<{ stacksOnPhone?: boolean }>) {
  const isWide = useIsWide();
  const isStacked = (useIsTextEnlarged() || stacksOnPhone) && !isWide;
  return (
    <View style={mergeClasses(isWide ? 'gap-4' : 'gap-3', !isStacked && 'flex-row items-start')}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={!isStacked && tw`min-w-0 flex-1`}>
          {child}
        </View>
      ))}
    </View>
  );
}
