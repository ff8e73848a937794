import type { RouteProps } from '../../navigation/types';
import { PartyList, type PartyListView } from './PartyList';

// prettier-ignore
const VIEWS: PartyListView[] = [
  { value: 'vendors', label: 'Vendors', kind: 'vendor', emptyMessage: 'Add the companies that send you bills.' },
  { value: 'contractors', label: 'Contractors', kind: 'contractor', emptyMessage: 'Add the people you pay for services, to keep them ready for 1099 filing.' },
  { value: 'archived', label: 'Archived', kind: 'vendor', isArchive: true, emptyMessage: 'An archived vendor or contractor keeps its history, and leaves the pickers.' },
];

export default function VendorsScreen({ route, navigation }: RouteProps<'Vendors'>) {
  return (
    <PartyList
      title="Vendors"
      icon="store-outline"
      importKind="vendors"
      views={VIEWS}
      params={route.params}
      onChangeParams={changes => navigation.setParams(changes)}
    />
  );
}
