import { Switch as GluestackSwitch } from '@gluestack-ui/themed';
import { Platform, View } from 'react-native';
import { colors } from '../../constants/theme';
import { tw } from '../tw';
import { Text } from './Text';

// react-native-web colors the thumb of a switch that is on through a prop of its own.
const webProps = Platform.OS === 'web' ? { activeThumbColor: colors.surface } : {};

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, description, isLabelHidden, isDisabled }: SwitchProps) {
  return (
    <View style={tw`min-h-11 flex-row items-center gap-4`}>
      {!isLabelHidden && (
        <View style={tw`flex-1`}>
          <Text weight="medium">{label}</Text>
          {description ? <Text variant="secondary">{description}</Text> : null}
        </View>
      )}
      <GluestackSwitch
        aria-label={label}
        value={value}
        onToggle={onChange}
        isDisabled={isDisabled}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        thumbColor={colors.surface}
        {...webProps}
      />
    </View>
  );
}
