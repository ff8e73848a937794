import type { PropsWithChildren, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { FormAmountField, Text, tw } from '../../components';
import { DECIMAL_COUNT } from './fieldSchemas';

interface QuantityRowProps {
  title: string;
  caption: ReactNode;
  /** The path of the quantity in the form. */
  name: string;
  /** Such as "Received". With the title, it is the field's accessible name. */
  label: string;
}

/** An item with a quantity to type beside it. Children go below, for a further field. */
export function QuantityRow({ title, caption, name, label, children }: PropsWithChildren<QuantityRowProps>) {
  const { control } = useFormContext();
  return (
    <View style={tw`gap-2 border-t border-border pt-3`}>
      <View style={tw`flex-row items-start gap-4`}>
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant="subtitle">{title}</Text>
          <Text variant="secondary">{caption}</Text>
        </View>
        <View style={tw`w-28`}>
          <FormAmountField
            {...{ control, name }}
            label={`${label}, ${title}`}
            isLabelHidden
            maxDecimals={DECIMAL_COUNT}
          />
        </View>
      </View>
      {children}
    </View>
  );
}
