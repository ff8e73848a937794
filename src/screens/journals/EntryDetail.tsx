import { useGetJournalEntry } from '../../api/generated/journals';
import { DetailScreen } from '../../components';
import { AttachmentsSection } from '../../components/records';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import { EntryLines } from './EntryLines';
import { EntrySummary } from './EntrySummary';
import { useEntryActions } from './useEntryActions';

/** One journal entry, on its own screen or beside the list. */
export function EntryDetail({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const query = useGetJournalEntry(useOrganization().orgId, id);
  const { name: entityName } = useEntityScope(query.data?.entityId);
  const { pinnedActions, menuActions, dialogs } = useEntryActions(query.data, onDeleted);
  return (
    <>
      <DetailScreen
        title={query.data?.number ? query.data.label : 'Journal entry'}
        subtitle={entityName}
        query={query}
        history={query.data && { type: 'journal_entry', id }}
        menuActions={menuActions}
        getPinnedActions={() => pinnedActions}
      >
        {entry => (
          <>
            <EntrySummary entry={entry} />
            <EntryLines entry={entry} />
            <AttachmentsSection
              recordType="journal_entry"
              recordId={entry.id}
              canAdd={entry.allowedActions.includes('attach')}
            />
          </>
        )}
      </DetailScreen>
      {dialogs}
    </>
  );
}
