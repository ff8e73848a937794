import { View } from 'react-native';
import { Icon, Section, Text, Touchable, tw } from '../../../components';
import { useStartActions, type StartAction } from '../useStartActions';
import { ActionTiles } from './ActionTiles';

function ScanCard({ label, description, icon, onPress }: StartAction) {
  return (
    <Touchable
      aria-label={label}
      highlight="opacity"
      onPress={() => onPress()}
      style={tw`flex-row items-center gap-3 rounded-tile bg-primary p-4`}
    >
      <View style={tw`h-12 w-12 items-center justify-center rounded-full bg-accent`}>
        <Icon name={icon} size={26} />
      </View>
      <View style={tw`flex-1`}>
        <Text variant="title" color="onPrimary">
          {label}
        </Text>
        <Text variant="secondary" color="onPrimarySecondary">
          {description}
        </Text>
      </View>
      <Icon name="chevron-right" color="onPrimary" />
    </Touchable>
  );
}

export function StartTiles() {
  const { scanAction, formActions } = useStartActions();
  return (
    <Section title="New request" icon="plus-circle-outline">
      <ScanCard {...scanAction} />
      <ActionTiles actions={formActions} />
    </Section>
  );
}
