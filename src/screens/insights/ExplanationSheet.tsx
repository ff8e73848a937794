import { z } from 'zod';
import type { InsightDetail, InsightExplanation } from '../../api/generated/api.schemas';
import { createInsightExplanation, updateInsightExplanation } from '../../api/generated/insights';
import { FormSelectField, FormSheet, FormTextField, noteSchema, showToast, useZodForm } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { formatMonth } from '../../utils/dates';

const schema = z.object({
  accountId: z.string(),
  note: noteSchema.min(1, 'Write an explanation.'),
});

interface ExplanationSheetProps {
  detail: InsightDetail;
  /** The one to edit. */
  explanation?: InsightExplanation;
  onClose: () => void;
}

/** It is open while mounted. */
export function ExplanationSheet({
  detail: { insight, accounts, period },
  explanation,
  onClose,
}: ExplanationSheetProps) {
  const { orgId, entities } = useOrganization();
  const form = useZodForm(schema, { accountId: accounts[0].accountId, note: explanation?.note ?? '' });
  const entityOptions = accounts.map(({ accountId, entityId }) => ({
    value: accountId,
    label: entities.find(entity => entity.id === entityId)?.name ?? '',
  }));

  async function saveExplanation({ accountId, note }: z.output<typeof schema>) {
    if (explanation) {
      await updateInsightExplanation(orgId, explanation.id, { note, version: explanation.version });
    } else {
      const account = accounts.find(candidate => candidate.accountId === accountId) ?? accounts[0];
      await createInsightExplanation(orgId, { ...account, month: period.month, note });
    }
    showToast('The explanation was saved.');
  }

  return (
    <FormSheet
      title={explanation ? 'Edit explanation' : 'Add explanation'}
      subtitle={`${insight.accountName}, ${formatMonth(period.month)}`}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Save explanation', onSubmit: saveExplanation }]}
    >
      {!explanation && accounts.length > 1 && (
        <FormSelectField control={form.control} name="accountId" label="Entity" options={entityOptions} />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label="Explanation"
        hint="It goes into this entity’s close package."
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
