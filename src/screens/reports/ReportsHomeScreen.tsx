import { useState } from 'react';
import { EmptyState, Screen, ScrollBody, SearchField, tw } from '../../components';
import { useCanOpenRoute } from '../../navigation/useAppNavigation';
import { matchesSearch } from '../../utils/text';
import { REPORT_CATALOG } from './reportCatalog';
import { ReportGroupSection } from './ReportGroupSection';

export default function ReportsHomeScreen() {
  const [searchText, setSearchText] = useState('');
  const canOpenRoute = useCanOpenRoute();
  const groups = REPORT_CATALOG.map(group => ({
    ...group,
    reports: group.reports.filter(
      ({ label, description, route }) =>
        canOpenRoute(route) && matchesSearch(`${group.title} ${label} ${description}`, searchText),
    ),
  })).filter(group => group.reports.length > 0);

  return (
    <Screen title="Reports">
      <ScrollBody>
        <SearchField
          placeholder="Find a report"
          value={searchText}
          onChangeText={setSearchText}
          style={tw`max-w-120`}
        />
        {groups.map(group => (
          <ReportGroupSection key={group.title} group={group} />
        ))}
        {groups.length === 0 && <EmptyState icon="magnify" title="No report matches" message="Try another word." />}
      </ScrollBody>
    </Screen>
  );
}
