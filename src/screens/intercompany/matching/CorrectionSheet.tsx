import Big from 'big.js';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { NewIntercompanyCorrection, UnmatchedIntercompanyPair } from '../../../api/generated/api.schemas';
import { postIntercompanyCorrection, previewIntercompanyCorrection } from '../../../api/generated/intercompany';
import {
  Banner,
  createOptionalOptionSchema,
  FormSelectField,
  FormSheet,
  showToast,
  useZodForm,
  type Option,
} from '../../../components';
import { FormRecordPicker } from '../../../components/records';
import { useActiveEntities } from '../../../hooks/useActiveEntities';
import { useOrganization } from '../../../hooks/useOrganization';
import { useWritePreview } from '../../../hooks/useWritePreview';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';
import { EntityEntries } from '../EntityEntries';
import { getCounterpartyId, listCandidates, type PairedLine } from './candidates';

const ACCOUNT_FILTER = { excludeControl: true };

const correctionSchema = z.object({
  otherSide: z.string().min(1, 'Choose the other side.'),
  account: createOptionalOptionSchema(),
});

interface OtherSide extends Option {
  counterpartyEntityId: string;
  otherLineId?: string;
}

function formatLineAmount({ pair, line }: PairedLine): string {
  return formatMoney(Big(line.amount).abs(), pair.currency);
}

function useOtherSides(subject: PairedLine, pairs: readonly UnmatchedIntercompanyPair[]): OtherSide[] {
  const counterpartyId = getCounterpartyId(subject);
  const entities = useActiveEntities().filter(({ id }) =>
    counterpartyId ? id === counterpartyId : id !== subject.line.entity.id,
  );
  return [
    ...listCandidates(subject, pairs).map(
      ({ pair, line }): OtherSide => ({
        value: line.id,
        label: `Pair with ${line.entryLabel} of ${line.entity.name}`,
        description: joinFacts([formatLineAmount({ pair, line }), formatDate(line.date), line.description]),
        icon: 'link-variant',
        counterpartyEntityId: line.entity.id,
        otherLineId: line.id,
      }),
    ),
    ...entities.map(
      ({ id, name }): OtherSide => ({
        value: id,
        label: `Post it in ${name}`,
        description: 'That entity has not recorded it',
        icon: 'plus',
        counterpartyEntityId: id,
      }),
    ),
  ];
}

interface CorrectionSheetProps {
  subject: PairedLine;
  pairs: readonly UnmatchedIntercompanyPair[];
  onClose: () => void;
}

/** Pairs an unmatched line with the other entity's, or posts the side that is missing. */
export function CorrectionSheet({ subject, pairs, onClose }: CorrectionSheetProps) {
  const { orgId } = useOrganization();
  const { line } = subject;
  const otherSides = useOtherSides(subject, pairs);
  const form = useZodForm(correctionSchema, { otherSide: otherSides[0]?.value ?? '', account: null });
  const { control } = form;
  const [otherSideValue, account] = useWatch({ control, name: ['otherSide', 'account'] });
  const otherSide = otherSides.find(({ value }) => value === otherSideValue);
  const isPairing = otherSide?.otherLineId !== undefined;
  const input: NewIntercompanyCorrection | undefined = otherSide && {
    entityId: line.entity.id,
    lineId: line.id,
    counterpartyEntityId: otherSide.counterpartyEntityId,
    otherLineId: otherSide.otherLineId,
    accountId: account?.value,
  };
  const previewedInput = isPairing || account ? input : undefined;
  const { preview, refusal } = useWritePreview('correctionPreview', previewedInput, previewIntercompanyCorrection);

  async function submitCorrection() {
    if (input) {
      await postIntercompanyCorrection(orgId, input);
      showToast(`${line.entryLabel} is matched.`);
    }
  }

  return (
    <FormSheet
      title={`Match ${line.entryLabel}`}
      subtitle={joinFacts([line.entity.name, formatLineAmount(subject), formatDate(line.date)])}
      width={760}
      form={form}
      onClose={onClose}
      submitActions={[{ label: isPairing ? 'Pair lines' : 'Post missing side', onSubmit: submitCorrection }]}
    >
      <FormSelectField
        control={control}
        name="otherSide"
        label="Other side"
        options={otherSides}
        hint={otherSide?.description}
        onValueChange={() => form.setValue('account', null)}
      />
      {otherSide && (
        <FormRecordPicker
          control={control}
          name="account"
          kind="account"
          entityId={otherSide.counterpartyEntityId}
          filter={ACCOUNT_FILTER}
          label={isPairing ? 'Account for any difference' : 'Account in that entity'}
          isOptional={isPairing}
          clearLabel={isPairing ? 'None' : undefined}
        />
      )}
      {refusal ? <Banner isInset tone="warning" message={refusal} /> : null}
      {preview && <EntityEntries entries={preview.entries} />}
    </FormSheet>
  );
}
