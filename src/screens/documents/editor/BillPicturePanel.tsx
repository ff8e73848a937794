import type { PropsWithChildren } from 'react';
import { useFormContext } from 'react-hook-form';
import { searchPickerOptions } from '../../../api/generated/pickers';
import type { Entity } from '../../../api/generated/api.schemas';
import { ReceiptPanel } from '../../../components/receipts/ReceiptPanel';
import { toRecordOption } from '../../../components/records';
import { useEntityScope } from '../../../hooks/useEntityScope';
import type { ReceiptFields } from '../../../utils/receipts/parseReceiptText';
import type { DocumentValues } from './documentForm';
import { useFieldUpdates } from './useFieldUpdates';

/** Reads a bill's picture, and fills in the fields that the user has not typed. */
export function BillPicturePanel({ entity, children }: PropsWithChildren<{ entity: Entity }>) {
  const { orgId, today } = useEntityScope(entity.id);
  const { getValues, setValue } = useFormContext<DocumentValues>();
  const { updateDueDate, applyPartyDefaults } = useFieldUpdates();

  async function chooseVendor(name: string) {
    // Without a single match, the vendor field shows the name that was read.
    const page = await searchPickerOptions(orgId, 'vendors', { entity: entity.id, search: name }).catch(() => null);
    if (page?.items.length === 1 && !getValues('party')) {
      const vendor = toRecordOption(page.items[0]);
      setValue('party', vendor, { shouldValidate: true });
      await applyPartyDefaults(vendor);
    }
  }

  function applyReading({ vendor, date, total }: ReceiptFields, previous: ReceiptFields | null) {
    const { lines, date: enteredDate } = getValues();
    // An unread date is cleared, so that today's is not taken for the bill's.
    if (['', today, previous?.date].includes(enteredDate)) {
      setValue('date', date ?? '');
      updateDueDate();
    }
    if (lines.length === 1 && ['', previous?.total].includes(lines[0].unitPrice)) {
      setValue('lines.0.unitPrice', total ?? '');
    }
    if (vendor) {
      void chooseVendor(vendor);
    }
  }

  return (
    <ReceiptPanel noun="bill" showsPrompt entity={entity} onRead={applyReading}>
      {children}
    </ReceiptPanel>
  );
}
