import { z } from 'zod';
import type { InsightSettings } from '../../api/generated/api.schemas';
import { updateInsightSettings, useGetInsightSettings } from '../../api/generated/insights';
import {
  createAmountSchema,
  FormAmountField,
  FormSheet,
  HistoryButton,
  QueryBoundary,
  Sheet,
  showToast,
  Text,
  useZodForm,
} from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { NOT_PERSISTED } from '../../api/queryClient';

const TITLE = 'Minimum amount';

const schema = z.object({ minimumAmount: createAmountSchema({ sign: 'nonNegative' }) });

function MinimumForm({ settings, onClose }: { settings: InsightSettings; onClose: () => void }) {
  const { orgId } = useOrganization();
  const form = useZodForm(schema, { minimumAmount: settings.minimumAmount });

  async function saveMinimum({ minimumAmount }: z.output<typeof schema>) {
    await updateInsightSettings(orgId, { minimumAmount, version: settings.version });
    showToast('The minimum was saved.');
  }

  return (
    <FormSheet
      title={TITLE}
      form={form}
      onClose={onClose}
      headerControl={<HistoryButton record={{ type: 'insight_settings', id: orgId }} subtitle={TITLE} />}
      submitActions={[{ label: 'Save minimum', onSubmit: saveMinimum }]}
    >
      <FormAmountField control={form.control} name="minimumAmount" label="Changes above" currency={settings.currency} />
      <Text variant="secondary">
        An account is an insight when its change exceeds both 10% and this amount. It applies to every member and
        entity, converted for an entity in another currency.
      </Text>
    </FormSheet>
  );
}

/** It is open while mounted. The settings are not cached, so that the form starts from their current version. */
export function MinimumSheet({ onClose }: { onClose: () => void }) {
  const query = useGetInsightSettings(useOrganization().orgId, { query: NOT_PERSISTED });
  if (query.data) {
    return <MinimumForm settings={query.data} onClose={onClose} />;
  }
  return (
    <Sheet title={TITLE} isOpen={query.isError} onClose={onClose}>
      <QueryBoundary query={query} isCompact>
        {() => null}
      </QueryBoundary>
    </Sheet>
  );
}
