import { View } from 'react-native';
import { Avatar, ListRow, ListSectionHeader, Screen, ScrollBody } from '../../components';
import { MenuBadge } from '../../navigation/MenuBadge';
import type { RouteProps } from '../../navigation/types';
import { navigateToSection, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { getEntryLinks, useVisibleMenu } from '../../navigation/visibleMenu';

/** The Books tab: every part of the menu that has no tab of its own, starting with the general ledger for those who see it. */
export default function BooksHubScreen({ navigation }: RouteProps<'BooksHub'>) {
  const entries = useVisibleMenu().entries.filter(entry => entry.tab === 'books');
  const orderedEntries = useCanOpenRoute()('Journals')
    ? [...entries.filter(entry => entry.label === 'Books'), ...entries.filter(entry => entry.label !== 'Books')]
    : entries;
  return (
    <Screen title="Books">
      <ScrollBody isPadded={false} isNarrow>
        {orderedEntries.map(entry => (
          <View key={entry.label}>
            <ListSectionHeader title={entry.label} />
            {getEntryLinks(entry).map(link => (
              <ListRow
                key={link.route}
                leading={<Avatar icon={link.icon} />}
                title={link.label}
                facts={[link.description]}
                badge={<MenuBadge links={[link]} />}
                showsChevron
                onPress={() => navigateToSection(navigation, link.route)}
              />
            ))}
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}
