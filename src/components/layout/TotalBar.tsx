import { useContext, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useGutter } from '../../hooks/useIsWide';
import { FactList, renderText, type FactRowProps } from '../primitives/FactList';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { tw } from '../tw';
import { FooterMaxWidthContext } from './contexts';

interface TotalBarProps {
  label: string;
  /** A formatted figure, such as `formatMoney(total, currency)`. */
  value: ReactNode;
  /** Rows that a press on the bar reveals. */
  breakdown?: readonly FactRowProps[];
}

export function TotalBar({ label, value, breakdown = [] }: TotalBarProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const gutter = useGutter();
  const maxWidth = useContext(FooterMaxWidthContext);
  const barStyle = [
    tw`min-h-12 flex-row items-center justify-center gap-2 bg-primary py-2`,
    { paddingHorizontal: gutter },
  ];
  const content = (
    <View style={[tw`flex-1 flex-row flex-wrap items-center justify-end gap-x-2`, { maxWidth }]}>
      <Text weight="medium" color="onPrimary" style={tw`grow uppercase`}>
        {label}
      </Text>
      {renderText(value, { weight: 'medium', color: 'onPrimary', align: 'right' })}
    </View>
  );
  if (breakdown.length === 0) {
    return <View style={barStyle}>{content}</View>;
  }
  return (
    <View>
      {isExpanded && (
        <ScrollView
          style={tw`max-h-64 border-t border-primaryBorder bg-primarySurface`}
          contentContainerStyle={[tw`py-2`, { paddingHorizontal: gutter }]}
        >
          <FactList facts={breakdown} />
        </ScrollView>
      )}
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        highlight="deep"
        style={barStyle}
      >
        {content}
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="onPrimary" />
      </Touchable>
    </View>
  );
}
