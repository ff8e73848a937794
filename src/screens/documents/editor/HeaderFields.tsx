import { useFormContext, useWatch } from 'react-hook-form';
import { Banner, FormDateField, FormRow, FormSelectField, FormTextField, type Option } from '../../../components';
import { FormExchangeRateField, FormRecordPicker } from '../../../components/records';
import { CURRENCY_OPTIONS } from '../../../constants/currencies';
import { useIsWide } from '../../../hooks/useIsWide';
import { formatMonth, isIsoDate } from '../../../utils/dates';
import { isDateClosed } from '../../../utils/periods';
import { DOCUMENT_SIDES } from '../documentSides';
import { BillPicturePanel } from './BillPicturePanel';
import type { DocumentValues } from './documentForm';
import type { EditorSubject } from './editorSubject';
import { useFieldUpdates } from './useFieldUpdates';

const COMMON_TERM_DAYS = [0, 7, 14, 15, 30, 45, 60, 90];

function listTermOptions(currentDays: string): Option[] {
  return [...new Set([...COMMON_TERM_DAYS, Number(currentDays)])]
    .sort((first, second) => first - second)
    .map(days => ({ value: String(days), label: days === 0 ? 'On receipt' : `Net ${days}` }));
}

function useFields({ side, entity, isCredit, original, purchaseRequest, document, lockedReason }: EditorSubject) {
  const { control } = useFormContext<DocumentValues>();
  const [party, termDays, reading] = useWatch({ control, name: ['party', 'termDays', 'ocrData'] });
  const { updateDueDate, updateTerms, applyPartyDefaults, clearRate } = useFieldUpdates();
  const { partyKind, referenceLabel } = DOCUMENT_SIDES[side];
  const isLocked = Boolean(lockedReason);
  const isFixed = isLocked || Boolean(original);
  return {
    party: (
      <FormRecordPicker
        {...{ control, kind: partyKind, entityId: entity.id }}
        name="party"
        hint={!party && reading?.vendor ? `The picture reads “${reading.vendor}”.` : undefined}
        isDisabled={isFixed}
        // Prices that came with the form are in its currency, which must then stay.
        onValueChange={document || purchaseRequest ? undefined : applyPartyDefaults}
      />
    ),
    reference: <FormTextField control={control} name="reference" label={referenceLabel} autoCorrect={false} />,
    date: (
      <FormDateField control={control} name="date" label="Date" isDisabled={isLocked} onValueChange={updateDueDate} />
    ),
    terms: !isCredit && (
      <FormSelectField
        control={control}
        name="termDays"
        label="Terms"
        options={listTermOptions(termDays)}
        onValueChange={updateDueDate}
      />
    ),
    dueDate: !isCredit && (
      <FormDateField control={control} name="dueDate" label="Due date" onValueChange={updateTerms} />
    ),
    currency: (
      <FormSelectField
        control={control}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        isDisabled={isFixed}
        onValueChange={clearRate}
      />
    ),
  };
}

export function HeaderFields({ subject, offersScan }: { subject: EditorSubject; offersScan: boolean }) {
  const { entity, original, lockedReason } = subject;
  const { baseCurrency } = entity;
  const { control } = useFormContext<DocumentValues>();
  const [date, currency, receipt] = useWatch({ control, name: ['date', 'currency', 'receipt'] });
  const fields = useFields(subject);
  const rate = currency !== baseCurrency && !original && !lockedReason && (
    <FormExchangeRateField name="fxRate" {...{ control, currency, baseCurrency, date }} />
  );
  const isWide = useIsWide();
  // The fields that a picture fills in, which go beside it.
  const readFields = isWide ? (
    <>
      <FormRow>
        {fields.party}
        <FormRow>
          {fields.reference}
          {fields.currency}
        </FormRow>
      </FormRow>
      <FormRow>
        <FormRow>
          {fields.date}
          {fields.terms}
          {fields.dueDate}
        </FormRow>
        <>{rate}</>
      </FormRow>
    </>
  ) : (
    <>
      {fields.party}
      <FormRow stacksOnPhone={receipt !== null}>
        {fields.date}
        {fields.reference}
      </FormRow>
    </>
  );
  return (
    <>
      {offersScan ? <BillPicturePanel entity={entity}>{readFields}</BillPicturePanel> : readFields}
      {!isWide && (
        <>
          {fields.terms && (
            <FormRow>
              {fields.terms}
              {fields.dueDate}
            </FormRow>
          )}
          {fields.currency}
          {rate}
        </>
      )}
      {!lockedReason && isIsoDate(date) && isDateClosed(date, entity) && (
        <Banner isInset tone="warning" icon="lock-outline" message={`${formatMonth(date)} is closed to posting.`} />
      )}
    </>
  );
}
