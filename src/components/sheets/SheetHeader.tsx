import { View } from 'react-native';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { tw } from '../tw';
import type { SheetProps } from './sheetTypes';

export function SheetHeader({ title, subtitle, header, headerControl, onClose }: SheetProps) {
  return (
    <View style={tw`pb-1`}>
      <View style={tw`flex-row items-center pl-4 pr-1`}>
        <View style={tw`flex-1 py-1`}>
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {headerControl}
        <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
      </View>
      {header ? <View style={tw`px-4 pb-1 pt-1`}>{header}</View> : null}
    </View>
  );
}
