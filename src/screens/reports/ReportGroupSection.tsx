import { View } from 'react-native';
import { Avatar, Card, IconButton, Section, Text, Touchable, tw } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import type { ReportCard, ReportCardGroup } from './useReportGroups';

function ReportLinkCard({ card }: { card: ReportCard }) {
  const { label, description, icon, onPress, isFavorite, onToggleFavorite } = card;
  return (
    <Card isPadded={false} style={tw`grow flex-row items-center pr-1`}>
      <Touchable onPress={onPress} style={tw`flex-1 flex-row items-center gap-3 self-stretch py-3 pl-3`}>
        <Avatar icon={icon} size={40} />
        <View style={tw`flex-1`}>
          <Text variant="subtitle">{label}</Text>
          <Text variant="secondary">{description}</Text>
        </View>
      </Touchable>
      <IconButton
        icon={isFavorite ? 'star' : 'star-outline'}
        color={isFavorite ? 'primary' : 'inputBorder'}
        label={isFavorite ? `Remove ${label} from favorites` : `Add ${label} to favorites`}
        isDisabled={!onToggleFavorite}
        onPress={() => onToggleFavorite?.()}
      />
    </Card>
  );
}

/** One column on a phone, and three of equal width on a wide screen however many cards there are. */
export function ReportGroupSection({ group: { title, icon, cards } }: { group: ReportCardGroup }) {
  const isWide = useIsWide();
  return (
    <Section title={title} icon={icon}>
      <View style={isWide ? tw`-m-2 flex-row flex-wrap` : tw`gap-2`}>
        {cards.map(card => (
          <View key={card.key} style={isWide && tw`w-1/3 p-2`}>
            <ReportLinkCard card={card} />
          </View>
        ))}
      </View>
    </Section>
  );
}
