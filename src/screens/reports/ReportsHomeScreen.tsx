import { useState } from 'react';
import { EmptyState, Screen, ScrollBody, SearchField, tw } from '../../components';
import { matchesSearch } from '../../utils/text';
import { ReportGroupSection } from './ReportGroupSection';
import { useReportGroups } from './useReportGroups';

export default function ReportsHomeScreen() {
  const [searchText, setSearchText] = useState('');
  const { groups, favorites } = useReportGroups();
  // A search lists each report once.
  const shownGroups = (searchText.trim() ? groups : [favorites, ...groups])
    .map(group => ({
      ...group,
      cards: group.cards.filter(card => matchesSearch(`${group.title} ${card.label} ${card.description}`, searchText)),
    }))
    .filter(group => group.cards.length > 0);

  return (
    <Screen title="Reports">
      <ScrollBody>
        <SearchField
          placeholder="Find a report"
          value={searchText}
          onChangeText={setSearchText}
          style={tw`max-w-120`}
        />
        {shownGroups.map(group => (
          <ReportGroupSection key={group.title} group={group} />
        ))}
        {shownGroups.length === 0 && (
          <EmptyState icon="magnify" title="No report matches" message="Try another word." />
        )}
      </ScrollBody>
    </Screen>
  );
}
