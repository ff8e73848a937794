import { Card, Section } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Draft } from '../../store/drafts/types';
import { DraftRow } from './DraftRow';

const MAX_ROW_COUNT = 3;

/** The first of `drafts`, for the top of a list. Renders nothing when there are none. */
export function UnsentDraftsSection({ drafts }: { drafts: readonly Draft[] }) {
  const navigation = useAppNavigation();
  if (drafts.length === 0) {
    return null;
  }
  return (
    <Section
      title={`Not sent yet (${drafts.length})`}
      icon="cloud-upload-outline"
      action={drafts.length > MAX_ROW_COUNT && { label: 'See all', onPress: () => navigation.navigate('UnsentDrafts') }}
    >
      <Card isPadded={false}>
        {drafts.slice(0, MAX_ROW_COUNT).map(draft => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </Card>
    </Section>
  );
}
