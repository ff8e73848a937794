import { Avatar, Card, CardGrid, Text, tw } from '../../../components';
import type { StartAction } from '../useStartActions';

export function ActionTiles({ actions }: { actions: readonly Omit<StartAction, 'description'>[] }) {
  return (
    <CardGrid minItemWidth={104} maxColumnCount={5}>
      {actions.map(({ label, icon, onPress }) => (
        <Card key={label} onPress={onPress} accessibilityLabel={label} style={tw`items-center gap-1.5 px-1`}>
          <Avatar icon={icon} />
          <Text variant="secondary" weight="medium" color="text" align="center">
            {label}
          </Text>
        </Card>
      ))}
    </CardGrid>
  );
}
