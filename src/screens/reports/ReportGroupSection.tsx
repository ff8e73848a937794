import { View } from 'react-native';
import { Avatar, Card, Icon, Section, Text, tw, type IconName } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { navigateToSection, useAppNavigation } from '../../navigation/useAppNavigation';
import type { ReportGroup } from './reportCatalog';

export interface LinkCardProps {
  label: string;
  description: string;
  icon: IconName;
  onPress: () => void;
}

function LinkCard({ label, description, icon, onPress }: LinkCardProps) {
  return (
    <Card onPress={onPress} style={tw`grow flex-row items-center gap-3`}>
      <Avatar icon={icon} size={40} />
      <View style={tw`flex-1`}>
        <Text variant="subtitle">{label}</Text>
        <Text variant="secondary">{description}</Text>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}

/** One column on a phone, and three of equal width on a wide screen however many cards there are. */
export function LinkCardGrid({ links }: { links: readonly LinkCardProps[] }) {
  const isWide = useIsWide();
  return (
    <View style={isWide ? tw`-m-2 flex-row flex-wrap` : tw`gap-2`}>
      {links.map(link => (
        <View key={link.label} style={isWide && tw`w-1/3 p-2`}>
          <LinkCard {...link} />
        </View>
      ))}
    </View>
  );
}

export function ReportGroupSection({ group: { title, icon, reports } }: { group: ReportGroup }) {
  const navigation = useAppNavigation();
  return (
    <Section title={title} icon={icon}>
      <LinkCardGrid
        links={reports.map(report => ({ ...report, onPress: () => navigateToSection(navigation, report.route) }))}
      />
    </Section>
  );
}
