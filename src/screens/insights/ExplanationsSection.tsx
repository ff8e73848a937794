import { useState } from 'react';
import { View } from 'react-native';
import type { InsightDetail, InsightExplanation } from '../../api/generated/api.schemas';
import { deleteInsightExplanation } from '../../api/generated/insights';
import {
  ActionMenu,
  Avatar,
  Button,
  Card,
  ConfirmDialog,
  HistorySheet,
  IconButton,
  Section,
  showToast,
  Text,
  tw,
} from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { formatDateTime, formatMonth } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { ExplanationSheet } from './ExplanationSheet';

function ExplanationCard({ explanation, onEdit }: { explanation: InsightExplanation; onEdit: () => void }) {
  const { id, createdBy, createdAt, note, allowedActions } = explanation;
  const { orgId, isConsolidated } = useEntityScope();
  const entityName = useEntityScope(explanation.entityId).name;
  const [menu, history, deletion] = [useDisclosure(), useDisclosure(), useDisclosure()];

  async function deleteExplanation() {
    await deleteInsightExplanation(orgId, id);
    showToast('The explanation was deleted.');
  }

  return (
    <Card>
      <View style={tw`flex-row items-center gap-3`}>
        <Avatar name={createdBy.name} />
        <View style={tw`flex-1`}>
          <Text weight="medium">{createdBy.name}</Text>
          <Text variant="secondary">{joinFacts([isConsolidated && entityName, formatDateTime(createdAt)])}</Text>
        </View>
        <IconButton size="small" icon="dots-vertical" label="Explanation actions" onPress={menu.open} />
      </View>
      <Text selectable>{note}</Text>
      <ActionMenu
        title="Explanation"
        actions={[
          allowedActions.includes('edit') && { label: 'Edit', icon: 'pencil-outline', onPress: onEdit },
          { label: 'History', icon: 'history', onPress: history.open },
          allowedActions.includes('delete') && {
            label: 'Delete',
            icon: 'trash-can-outline',
            variant: 'danger',
            onPress: deletion.open,
          },
        ]}
        {...menu.props}
      />
      <HistorySheet record={{ type: 'insight_explanation', id }} subtitle="Explanation" {...history.props} />
      <ConfirmDialog
        title="Delete this explanation?"
        message="It will no longer appear here or in the close package."
        confirmLabel="Delete"
        variant="danger"
        onConfirm={deleteExplanation}
        {...deletion.props}
      />
    </Card>
  );
}

export function ExplanationsSection({ detail }: { detail: InsightDetail }) {
  const { explanations } = detail.insight;
  const canExplain = useHasPermission('insights.explain') && detail.accounts.length > 0;
  const [editor, setEditor] = useState<{ explanation?: InsightExplanation }>();
  const addAction = { label: 'Add explanation', icon: 'plus', onPress: () => setEditor({}) } as const;
  if (explanations.length === 0 && !canExplain) {
    return null;
  }
  return (
    <Section title="Explanations" icon="comment-outline" action={canExplain && explanations.length > 0 && addAction}>
      {explanations.map(explanation => (
        <ExplanationCard key={explanation.id} explanation={explanation} onEdit={() => setEditor({ explanation })} />
      ))}
      {explanations.length === 0 && (
        <Card style={tw`flex-row flex-wrap items-center gap-3`}>
          <Text color="textSecondary" style={tw`min-w-52 flex-1`}>
            Say what the books can’t. It goes into the close package of {formatMonth(detail.period.month)}.
          </Text>
          <Button {...addAction} variant="secondary" size="small" />
        </Card>
      )}
      {editor && <ExplanationSheet detail={detail} {...editor} onClose={() => setEditor(undefined)} />}
    </Section>
  );
}
