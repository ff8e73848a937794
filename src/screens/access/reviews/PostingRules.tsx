import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { updatePostingRule, useListPostingRules } from '../../../api/generated/access-reviews';
import type { PostingRule } from '../../../api/generated/api.schemas';
import {
  Badge,
  Card,
  findAmountError,
  FormAmountField,
  FormSheet,
  FormSwitch,
  HistoryButton,
  ListRow,
  QueryBoundary,
  Section,
  showToast,
  Text,
  useZodForm,
} from '../../../components';
import { useHasPermission, useOrganization } from '../../../hooks/useOrganization';
import { formatMoney } from '../../../utils/money';

const schema = z.object({ isOn: z.boolean(), secondPersonThreshold: z.string() }).superRefine((values, context) => {
  const message = values.isOn && findAmountError(values.secondPersonThreshold, { sign: 'nonNegative' });
  if (message) {
    context.addIssue({ code: 'custom', path: ['secondPersonThreshold'], message });
  }
});

function PostingRuleSheet({ rule, onClose }: { rule: PostingRule; onClose: () => void }) {
  const { orgId } = useOrganization();
  const canViewHistory = useHasPermission('members.view');
  const threshold = rule.secondPersonThreshold ?? '';
  const form = useZodForm(schema, { isOn: threshold !== '', secondPersonThreshold: threshold });
  const { control } = form;
  const showsAmount = useWatch({ control, name: 'isOn' });

  async function saveRule({ isOn, secondPersonThreshold }: z.output<typeof schema>) {
    const changes = { version: rule.version, secondPersonThreshold: isOn ? secondPersonThreshold : null };
    await updatePostingRule(orgId, rule.entityId, changes);
    showToast(`The rule for ${rule.entityName} was saved.`);
  }

  return (
    <FormSheet
      title="Second-person rule"
      subtitle={rule.entityName}
      headerControl={
        canViewHistory && (
          <HistoryButton record={{ type: 'posting_rule', id: rule.entityId }} subtitle={rule.entityName} />
        )
      }
      form={form}
      submitActions={[{ label: 'Save', onSubmit: saveRule }]}
      onClose={onClose}
    >
      <FormSwitch
        control={control}
        name="isOn"
        label="Require a second person"
        description="Applies to everyone, Admins included"
      />
      {showsAmount && (
        <FormAmountField
          control={control}
          name="secondPersonThreshold"
          label="For journals above"
          currency={rule.currency}
          hint="Enter 0 to cover every manual journal."
        />
      )}
    </FormSheet>
  );
}

export function PostingRules() {
  const query = useListPostingRules(useOrganization().orgId);
  const [editedRule, setEditedRule] = useState<PostingRule>();
  const renderRule = (rule: PostingRule) => {
    const { entityId, entityName, secondPersonThreshold: threshold, currency } = rule;
    const canEdit = rule.allowedActions.includes('edit');
    return (
      <ListRow
        key={entityId}
        title={entityName}
        facts={[threshold ? `Journals above ${formatMoney(threshold, currency)}` : 'Preparers can post any amount']}
        badge={threshold ? <Badge label="On" tone="success" /> : <Badge label="Off" tone="neutral" />}
        showsChevron={canEdit}
        onPress={canEdit ? () => setEditedRule(rule) : undefined}
      />
    );
  };
  return (
    <Section title="Second-person rule" icon="account-multiple-outline">
      <Text variant="secondary">
        A manual journal above the amount must be posted by someone who neither prepared nor edited it.
      </Text>
      <QueryBoundary query={query} isCompact>
        {({ items }) => <Card isPadded={false}>{items.map(renderRule)}</Card>}
      </QueryBoundary>
      {editedRule && <PostingRuleSheet rule={editedRule} onClose={() => setEditedRule(undefined)} />}
    </Section>
  );
}
