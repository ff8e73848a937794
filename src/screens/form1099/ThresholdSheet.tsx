import { z } from 'zod';
import type { Form1099Threshold } from '../../api/generated/api.schemas';
import { saveForm1099Threshold } from '../../api/generated/form1099';
import { createAmountSchema, FormAmountField, FormSheet, showToast, Text, useZodForm } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';

const thresholdSchema = z.object({ amount: createAmountSchema({ maxDecimals: 2 }) });

/** It is open while mounted. */
export function ThresholdSheet({ threshold, onClose }: { threshold: Form1099Threshold; onClose: () => void }) {
  const { orgId } = useOrganization();
  const { year } = threshold;
  const form = useZodForm(thresholdSchema, { amount: threshold.amount });

  async function submitThreshold({ amount }: z.output<typeof thresholdSchema>) {
    await saveForm1099Threshold(orgId, { year, amount });
    showToast(`The ${year} threshold was saved.`);
  }

  return (
    <FormSheet
      title={`Threshold for ${year}`}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Save threshold', onSubmit: submitThreshold }]}
    >
      <FormAmountField control={form.control} name="amount" label="Reportable from" trailing="USD" />
      <Text variant="secondary">
        Check the figure against the IRS instructions for Form 1099-NEC. It applies to every entity.
      </Text>
    </FormSheet>
  );
}
