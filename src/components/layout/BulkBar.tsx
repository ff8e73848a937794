import { View } from 'react-native';
import { useGutter, useIsWide } from '../../hooks/useIsWide';
import { joinFacts } from '../../utils/text';
import { Text } from '../primitives/Text';
import { TextLink } from '../primitives/TextLink';
import type { ActionList } from '../sheets/ActionMenu';
import { mergeClasses, tw } from '../tw';
import { ActionRow } from './ActionBar';

interface BulkBarProps {
  selectedCount: number;
  /** Follows the count, such as the selected total. */
  summary?: string;
  actions: ActionList;
  onClear: () => void;
}

/** Actions on the checked rows of a list. Renders nothing while none is checked. */
export function BulkBar({ selectedCount, summary, actions, onClear }: BulkBarProps) {
  const isWide = useIsWide();
  const gutter = useGutter();
  if (selectedCount === 0) {
    return null;
  }
  return (
    <View
      style={[
        mergeClasses('gap-3 border-t border-primaryBorder bg-primarySurface py-3', isWide && 'flex-row items-center'),
        { paddingHorizontal: gutter },
      ]}
    >
      <View style={tw`flex-row items-center justify-between gap-4`}>
        <Text role="status" weight="medium" style={tw`shrink`}>
          {joinFacts([`${selectedCount} selected`, summary])}
        </Text>
        <TextLink label="Clear" onPress={onClear} />
      </View>
      <View style={isWide && tw`flex-1`}>
        <ActionRow actions={actions} />
      </View>
    </View>
  );
}
