import type { RouteProps } from '../../navigation/types';
import { EntryDetail } from './EntryDetail';

export default function JournalEntryScreen({ route, navigation }: RouteProps<'JournalEntry'>) {
  return <EntryDetail key={route.params.id} id={route.params.id} onDeleted={() => navigation.goBack()} />;
}
