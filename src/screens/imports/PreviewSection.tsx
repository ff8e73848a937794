import { useState } from 'react';
import { View } from 'react-native';
import type { ImportSection } from '../../api/generated/api.schemas';
import { Badge, Button, Card, Icon, mergeClasses, Text, tw } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { localizeText } from '../../utils/localizeText';
import { formatNumber } from '../../utils/money';

const COLLAPSED_ITEM_COUNT = 5;

/** Records that the import creates, changes or leaves out. */
export function PreviewSection({ section }: { section: ImportSection }) {
  const { title, description, isWarning, items, itemCount } = section;
  const isWide = useIsWide();
  const [isExpanded, setIsExpanded] = useState(false);
  const expandLabel = itemCount > items.length ? `Show the first ${items.length}` : `Show all ${items.length}`;
  return (
    <Card isPadded={false}>
      <View style={mergeClasses('gap-1 px-4 py-3', isWarning && 'bg-warningSurface')}>
        <View style={tw`flex-row items-center gap-2`}>
          {isWarning && <Icon name="alert-outline" size={18} color="warning" />}
          <Text
            role="heading"
            aria-level={3}
            variant="subtitle"
            weight="bold"
            color={isWarning ? 'warning' : 'primary'}
            style={tw`flex-1`}
          >
            {title}
          </Text>
          <Badge label={formatNumber(itemCount)} tone={isWarning ? 'warning' : 'info'} />
        </View>
        <Text variant="secondary" color={isWarning ? 'warning' : 'textSecondary'}>
          {description}
        </Text>
      </View>
      {(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)).map(({ label, detail }, index) => (
        <View
          key={index}
          style={mergeClasses(
            'border-t border-border px-4 py-2',
            isWide && 'flex-row items-center justify-between gap-4',
          )}
        >
          <Text weight="medium" style={tw`shrink`}>
            {localizeText(label)}
          </Text>
          <Text variant="secondary" align={isWide ? 'right' : 'left'} style={tw`shrink`}>
            {detail && localizeText(detail)}
          </Text>
        </View>
      ))}
      {items.length > COLLAPSED_ITEM_COUNT && (
        <Button
          variant="text"
          label={isExpanded ? 'Show fewer' : expandLabel}
          onPress={() => setIsExpanded(!isExpanded)}
          style={tw`border-t border-border`}
        />
      )}
    </Card>
  );
}
