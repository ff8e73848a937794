import { useState } from 'react';
import { z } from 'zod';
import type { CategoryCap, Entity } from '../../../api/generated/api.schemas';
import { deleteCategoryCap, setCategoryCap } from '../../../api/generated/spend-settings';
import {
  createAmountSchema,
  createOptionSchema,
  FormAmountField,
  FormPickerField,
  FormSheet,
  HistoryButton,
  showToast,
  useZodForm,
} from '../../../components';
import { toAccountOption } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatMoney } from '../../../utils/money';
import { useCategorySource } from '../spendOptions';
import { SettingList } from './SettingList';

const capSchema = z.object({ account: createOptionSchema('Choose a category.'), amount: createAmountSchema() });

function CapSheet({ entity, cap, onClose }: { entity: Entity; cap: CategoryCap | undefined; onClose: () => void }) {
  const { orgId } = useOrganization();
  const form = useZodForm(capSchema, { account: cap ? toAccountOption(cap.account) : null, amount: cap?.amount ?? '' });

  async function saveCap({ account, amount }: z.output<typeof capSchema>) {
    await setCategoryCap(orgId, { entityId: entity.id, accountId: account.value, amount });
    showToast('The cap was saved.');
  }

  return (
    <FormSheet
      title={cap ? 'Change cap' : 'New category cap'}
      subtitle={entity.name}
      headerControl={cap && <HistoryButton record={{ type: 'category_cap', id: cap.id }} subtitle={cap.account.name} />}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Save cap', onSubmit: saveCap }]}
    >
      <FormPickerField
        control={form.control}
        name="account"
        label="Category"
        isDisabled={cap !== undefined}
        source={useCategorySource(entity.id)}
      />
      <FormAmountField
        control={form.control}
        name="amount"
        label="Cap per request"
        currency={entity.baseCurrency}
        hint="A request above it can still be submitted. Its approver sees a warning."
      />
    </FormSheet>
  );
}

export function CategoryCapsSection({ entity, caps }: { entity: Entity; caps: readonly CategoryCap[] }) {
  const { orgId } = useOrganization();
  const [edit, setEdit] = useState<{ cap?: CategoryCap }>();
  const rows = caps.map(cap => ({
    id: cap.id,
    title: `${cap.account.name} cap`,
    fact: `Account ${cap.account.code}, per request`,
    amount: formatMoney(cap.amount, entity.baseCurrency),
    onPress: () => setEdit({ cap }),
  }));
  return (
    <>
      <SettingList
        title="Category caps"
        icon="flag-outline"
        addLabel="Add cap"
        emptyText="Add a cap to warn approvers when one request spends more than that on a category."
        deletionMessage="New requests are no longer flagged for this category."
        rows={rows}
        onAdd={() => setEdit({})}
        onDelete={id => deleteCategoryCap(orgId, id)}
      />
      {edit && <CapSheet entity={entity} cap={edit.cap} onClose={() => setEdit(undefined)} />}
    </>
  );
}
