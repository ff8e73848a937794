import { useState } from 'react';
import { View } from 'react-native';
import { isIsoDate, type DateRange } from '../../utils/dates';
import { getPeriodPresets, type PeriodPreset } from '../../utils/periods';
import { DateInput, getInvalidDateMessage } from '../fields/DateField';
import { ActionRow } from '../layout/ActionBar';
import { BadgeRow } from '../primitives/Badge';
import { Chip } from '../primitives/Chip';
import { tw } from '../tw';
import { Calendar } from './Calendar';
import { Sheet } from './Sheet';
import type { SheetVisibility } from './sheetTypes';

export interface PeriodSheetProps extends SheetVisibility {
  value: DateRange | undefined;
  onChange: (period: DateRange) => void;
  /** The entity's first fiscal month, 1 to 12. */
  fiscalStartMonth: number;
  /** Replaces the fiscal presets. */
  presets?: readonly PeriodPreset[];
  /** Offers "All dates". */
  onClear?: () => void;
}

function validatePeriod({ from, to }: DateRange): Partial<DateRange> {
  if (!isIsoDate(from)) {
    return { from: getInvalidDateMessage() };
  }
  if (!isIsoDate(to)) {
    return { to: getInvalidDateMessage() };
  }
  return to < from ? { to: 'Choose a date on or after From.' } : {};
}

function OpenPeriodSheet({ value, onChange, fiscalStartMonth, presets, onClear, onClose }: PeriodSheetProps) {
  const [draft, setDraft] = useState({ from: value?.from ?? '', to: value?.to ?? '' });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errors = hasSubmitted ? validatePeriod(draft) : {};
  const choosePeriod = ({ from, to }: DateRange) => {
    onChange({ from, to });
    onClose();
  };
  const applyDraft = () =>
    Object.keys(validatePeriod(draft)).length > 0 ? setHasSubmitted(true) : choosePeriod(draft);
  const clearPeriod = () => {
    onClear?.();
    onClose();
  };
  const renderInput = (bound: keyof DateRange, label: string) => (
    <DateInput
      label={label}
      value={draft[bound]}
      error={errors[bound]}
      onChange={date => setDraft({ ...draft, [bound]: date })}
      onSubmitEditing={applyDraft}
      style={tw`flex-1`}
    />
  );
  return (
    <Sheet
      title="Period"
      width={520}
      isOpen
      onClose={onClose}
      footer={<ActionRow actions={[{ label: 'Apply', onPress: applyDraft }]} />}
    >
      <BadgeRow>
        {onClear && <Chip label="All dates" isSelected={!draft.from && !draft.to} onPress={clearPeriod} />}
        {(presets ?? getPeriodPresets(fiscalStartMonth)).map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.from === draft.from && preset.to === draft.to}
            onPress={() => choosePeriod(preset)}
          />
        ))}
      </BadgeRow>
      <View style={tw`flex-row gap-3`}>
        {renderInput('from', 'From')}
        {renderInput('to', 'To')}
      </View>
      <Calendar
        isRange
        from={isIsoDate(draft.from) ? draft.from : undefined}
        to={isIsoDate(draft.to) ? draft.to : undefined}
        onChange={(from, to = '') => setDraft({ from, to })}
      />
    </Sheet>
  );
}

export function PeriodSheet(props: PeriodSheetProps) {
  return props.isOpen ? <OpenPeriodSheet {...props} /> : null;
}
