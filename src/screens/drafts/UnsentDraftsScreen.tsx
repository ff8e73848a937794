import { Card, EmptyState, ListSkeleton, Screen, ScrollBody, Text } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { useDraftStore } from '../../store/drafts/draftStore';
import { DraftRow } from './DraftRow';
import { useReplayDrafts } from './useDraftReplay';
import { useDrafts } from './useDrafts';

function DraftList() {
  const drafts = useDrafts();
  if (drafts.length === 0) {
    return (
      <EmptyState
        icon="cloud-sync-outline"
        tone="success"
        title="Everything is sent"
        message="What you save without a connection waits here, and is sent when you're back online."
      />
    );
  }
  return (
    <>
      <Text variant="secondary">
        These are stored on this device and sent in order when you're online. A refused draft waits for you to edit it,
        and doesn't hold up the others.
      </Text>
      <Card isPadded={false}>
        {drafts.map(draft => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </Card>
    </>
  );
}

export default function UnsentDraftsScreen() {
  const isLoaded = useDraftStore(state => state.isLoaded);
  return (
    <Screen title="Unsent drafts" subtitle={useOrganization().organizationName}>
      <ScrollBody isNarrow onRefresh={useReplayDrafts()}>
        {isLoaded ? <DraftList /> : <ListSkeleton rowCount={2} />}
      </ScrollBody>
    </Screen>
  );
}
