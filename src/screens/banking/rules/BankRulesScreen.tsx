import { useState } from 'react';
import type { BankRule } from '../../../api/generated/api.schemas';
import { deleteBankRule, useListBankRules } from '../../../api/generated/bank-rules';
import { ConfirmDialog, ListScreen, type ColumnList } from '../../../components';
import { formatAccountName, useEntityColumn } from '../../../components/records';
import { useChooseEntity } from '../../../hooks/useChooseEntity';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useHasPermission } from '../../../hooks/useOrganization';
import { joinFacts } from '../../../utils/text';
import { DIMENSIONS } from '../dimensionFields';
import { DIRECTION_LABELS, RuleSheet } from './RuleSheet';

export default function BankRulesScreen() {
  const { orgId, entityParam } = useEntityScope();
  const chooseEntity = useChooseEntity();
  const canEdit = useHasPermission('reconciliations.edit');
  const [editor, setEditor] = useState<{ entityId: string; rule?: BankRule }>();
  const [deletedRule, setDeletedRule] = useState<BankRule>();
  const editRule = (rule: BankRule) => setEditor({ entityId: rule.entityId, rule });
  const newAction = canEdit && {
    label: 'New rule',
    needsConnection: true,
    onPress: () => chooseEntity(entity => setEditor({ entityId: entity.id })),
  };
  const columns: ColumnList<BankRule> = [
    { key: 'phrase', title: 'Description has', slot: 'title', render: rule => rule.phrase },
    useEntityColumn(),
    { key: 'direction', title: 'Lines', render: rule => DIRECTION_LABELS[rule.direction] },
    { key: 'account', title: 'Suggested account', flex: 2, render: rule => formatAccountName(rule.account) },
    {
      key: 'dimensions',
      title: 'Assigned to',
      flex: 1.5,
      render: rule => joinFacts(DIMENSIONS.map(kind => rule[kind]?.name)),
    },
  ];
  return (
    <ListScreen
      title="Bank rules"
      actions={[newAction && { ...newAction, icon: 'plus', isPrimary: true }]}
      query={useListBankRules(orgId, { entity: entityParam })}
      columns={columns}
      getKey={rule => rule.id}
      onPressItem={canEdit ? editRule : undefined}
      getItemActions={
        canEdit
          ? rule => [
              { label: 'Edit', icon: 'pencil-outline', onPress: () => editRule(rule) },
              {
                label: 'Delete',
                icon: 'trash-can-outline',
                needsConnection: true,
                onPress: () => setDeletedRule(rule),
              },
            ]
          : undefined
      }
      empty={{
        icon: 'lightbulb-on-outline',
        title: 'No rules yet',
        message: 'A rule suggests an account for bank lines that come back every month, such as fees or rent.',
        action: newAction && { ...newAction, label: 'Create first rule' },
      }}
    >
      {editor && <RuleSheet {...editor} onClose={() => setEditor(undefined)} />}
      {deletedRule && (
        <ConfirmDialog
          isOpen
          title={`Delete the rule “${deletedRule.phrase}”?`}
          message="Lines that it already categorized stay as they are."
          confirmLabel="Delete rule"
          variant="danger"
          onConfirm={() => deleteBankRule(orgId, deletedRule.id)}
          onClose={() => setDeletedRule(undefined)}
        />
      )}
    </ListScreen>
  );
}
