import { ActionMenu, Avatar, Badge, ConfirmDialog, ListRow, Text, type BadgeProps } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/ServicesContext';
import { retryDraft } from '../../store/drafts/draftQueue';
import { removeDraft, useDraftStore } from '../../store/drafts/draftStore';
import type { Draft } from '../../store/drafts/types';
import { formatCount } from '../../utils/text';
import { useReplayDrafts } from './useDraftReplay';

const DRAFT_KINDS = {
  spend: { icon: 'receipt-text-outline', editorRoute: 'EditUnsentSpendRequest' },
  time: { icon: 'clock-outline', editorRoute: 'EditUnsentTimeEntry' },
} as const;

function getStateBadge(draft: Draft, isSending: boolean): BadgeProps {
  if (isSending) {
    return { label: 'Sending', icon: 'cloud-upload-outline' };
  }
  return draft.refusalMessage
    ? { label: 'Refused', tone: 'danger', icon: 'alert-circle-outline' }
    : { label: 'Waiting to send', tone: 'neutral', icon: 'cloud-off-outline' };
}

function describeDeletion({ record, hasUnknownOutcome }: Draft): string {
  return record || hasUnknownOutcome
    ? "What hasn't been sent is deleted from this device. Anything that already reached Ledgerspan stays there."
    : "It exists only on this device, so this can't be undone.";
}

/** An unsent draft with its state. A press offers Edit, Send now and Delete. */
export function DraftRow({ draft }: { draft: Draft }) {
  const navigation = useAppNavigation();
  const { fileStore } = useServices();
  const replay = useReplayDrafts();
  const isSending = useDraftStore(state => state.sendingId === draft.id);
  const menu = useDisclosure();
  const deletion = useDisclosure();
  const { summary, files, refusalMessage } = draft;
  const kind = DRAFT_KINDS[draft.kind];
  return (
    <>
      <ListRow
        leading={<Avatar icon={kind.icon} tone={refusalMessage ? 'danger' : 'neutral'} />}
        title={summary.title}
        amount={summary.figure}
        facts={[...summary.facts, files.length > 0 && formatCount(files.length, 'file')]}
        badge={<Badge {...getStateBadge(draft, isSending)} />}
        onPress={isSending ? undefined : menu.open}
      >
        {refusalMessage && (
          <Text variant="secondary" color="danger">
            {refusalMessage}
          </Text>
        )}
      </ListRow>
      <ActionMenu
        title={summary.title}
        {...menu.props}
        actions={[
          {
            label: 'Edit',
            icon: 'pencil-outline',
            disabledReason: draft.hasUnknownOutcome ? 'It may already have arrived. Send it first.' : undefined,
            onPress: () => navigation.navigate(kind.editorRoute, { draftId: draft.id }),
          },
          {
            label: refusalMessage ? 'Try again' : 'Send now',
            icon: 'send-outline',
            needsConnection: true,
            onPress: () => retryDraft(draft.id).then(replay),
          },
          { label: 'Delete', icon: 'trash-can-outline', variant: 'danger', onPress: deletion.open },
        ]}
      />
      <ConfirmDialog
        title="Delete this draft?"
        message={describeDeletion(draft)}
        confirmLabel="Delete"
        variant="danger"
        needsConnection={false}
        disabledReason={isSending ? 'It is being sent.' : undefined}
        onConfirm={() => removeDraft(draft.id, fileStore)}
        {...deletion.props}
      />
    </>
  );
}
