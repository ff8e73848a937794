import { View } from 'react-native';
import { mergeClasses, Text } from '../../../components';

/** The position of a policy or a step, from 1. */
export function StepNumber({ number, isMuted }: { number: number; isMuted?: boolean }) {
  return (
    <View
      style={mergeClasses(
        'min-h-6 min-w-6 items-center justify-center rounded-full px-1',
        isMuted ? 'bg-neutralSurface' : 'bg-primary',
      )}
    >
      <Text variant="secondary" weight="bold" color={isMuted ? 'textSecondary' : 'onPrimary'}>
        {number}
      </Text>
    </View>
  );
}
