import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { Entity, JournalEntry } from '../../api/generated/api.schemas';
import { createJournalEntry, updateJournalEntry } from '../../api/generated/journals';
import {
  Banner,
  FormDateField,
  FormRow,
  FormScreen,
  FormSection,
  FormSelectField,
  FormSwitch,
  FormTextField,
  showSuccess,
  showToast,
  tw,
  useZodForm,
} from '../../components';
import { FormAttachments, FormExchangeRateField, uploadAttachments } from '../../components/records';
import { CURRENCY_OPTIONS } from '../../constants/currencies';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useIsWide } from '../../hooks/useIsWide';
import { useHasPermission } from '../../hooks/useOrganization';
import { formatMonth, isIsoDate } from '../../utils/dates';
import { isDateClosed } from '../../utils/periods';
import { formatReversalDate } from './entryDisplay';
import {
  createBlankValues,
  getDraftValues,
  journalSchema,
  mapErrorToForm,
  toLineInputs,
  type JournalValues,
} from './journalForm';
import { JournalLinesEditor } from './JournalLinesEditor';
import { JournalTotals } from './JournalTotals';

function EntryFields({ entity }: { entity: Entity }) {
  const { control, setValue, getValues } = useFormContext<JournalValues>();
  const [date, currency] = useWatch({ control, name: ['date', 'currency'] });
  const { baseCurrency } = entity;
  const isWide = useIsWide();

  function adoptCurrency(nextCurrency: string) {
    setValue('fxRate', '');
    getValues('lines').forEach((line, index) => {
      if (line.currency === nextCurrency) {
        setValue(`lines.${index}.currency`, '');
        setValue(`lines.${index}.fxRate`, '');
      }
    });
  }

  return (
    <FormSection>
      <View style={isWide ? tw`flex-row items-start gap-4` : tw`gap-3`}>
        <View style={isWide && tw`w-80`}>
          <FormRow>
            <FormDateField control={control} name="date" label="Date" />
            <FormSelectField
              control={control}
              name="currency"
              label="Currency"
              options={CURRENCY_OPTIONS}
              onValueChange={adoptCurrency}
            />
          </FormRow>
        </View>
        {currency !== baseCurrency && (
          <View style={isWide && tw`flex-1`}>
            <FormExchangeRateField name="fxRate" {...{ control, currency, baseCurrency, date }} />
          </View>
        )}
        <FormTextField control={control} name="memo" label="Memo" style={isWide && tw`flex-2`} />
      </View>
      {isIsoDate(date) && isDateClosed(date, entity) && (
        <Banner
          isInset
          tone="warning"
          icon="lock-outline"
          message={`Nothing can be posted to ${formatMonth(date)}, a closed month.`}
        />
      )}
    </FormSection>
  );
}

function AccrualSwitch() {
  const { control } = useFormContext<JournalValues>();
  const date = useWatch({ control, name: 'date' });
  const reversalDate = isIsoDate(date) ? formatReversalDate(date) : 'the first of the next month';
  return (
    <FormSection>
      <View style={tw`max-w-140`}>
        <FormSwitch
          control={control}
          name="autoReverse"
          label="Accrual that reverses itself"
          description={`Posting also posts its reversal, dated ${reversalDate}.`}
        />
      </View>
    </FormSection>
  );
}

interface JournalEditorProps {
  entity: Entity;
  /** The draft to edit. Without it, the form makes a new entry. */
  draft?: JournalEntry;
  onSaved: (entry: JournalEntry) => void;
}

export function JournalEditor({ entity, draft, onSaved }: JournalEditorProps) {
  const { orgId, today } = useEntityScope(entity.id);
  const canPost = useHasPermission('journals.post');
  const canAttach = useHasPermission('journals.create');
  const form = useZodForm(journalSchema, draft ? getDraftValues(draft) : createBlankValues(today, entity.baseCurrency));
  const [isPostable, setIsPostable] = useState(false);

  async function saveEntry(values: JournalValues, post: boolean) {
    const { date, autoReverse } = values;
    const content = { date, autoReverse, memo: values.memo.trim(), lines: toLineInputs(values), post };
    const request = draft
      ? updateJournalEntry(orgId, draft.id, { ...content, version: draft.version })
      : createJournalEntry(orgId, { ...content, memo: content.memo || undefined, entityId: entity.id });
    const entry = await request.catch(error => Promise.reject(mapErrorToForm(error, values)));
    if (await uploadAttachments(orgId, { recordType: 'journal_entry', recordId: entry.id }, values.files)) {
      if (post) {
        showSuccess(`${entry.label} posted`);
      } else {
        showToast('The draft was saved.');
      }
    }
    onSaved(entry);
  }

  return (
    <FormScreen
      title={draft ? 'Edit draft' : 'New journal entry'}
      subtitle={entity.name}
      isFullWidth
      form={form}
      footer={<JournalTotals entity={entity} onPostableChange={setIsPostable} />}
      submitActions={[
        {
          label: 'Save draft',
          variant: canPost ? 'secondary' : 'primary',
          onSubmit: values => saveEntry(values, false),
        },
        canPost && { label: 'Post', isDisabled: !isPostable, onSubmit: values => saveEntry(values, true) },
      ]}
    >
      <EntryFields entity={entity} />
      <JournalLinesEditor entity={entity} />
      <AccrualSwitch />
      {canAttach && (
        <FormAttachments control={form.control} name="files" recordType="journal_entry" recordId={draft?.id} />
      )}
    </FormScreen>
  );
}
