import { useCallback, useState } from 'react';
import type { Option } from '../sheets/OptionRow';
import { PickerSheet, type PickerSource } from '../sheets/PickerSheet';
import { FieldTrigger, type TriggerFieldProps } from './FieldTrigger';

export interface PickerFieldProps<TOption extends Option = Option> extends TriggerFieldProps {
  source: PickerSource<TOption>;
  /** The whole option, so that its label can be shown without a request. */
  value: Option | null | undefined;
  onChange: (option: TOption | null) => void;
  /** The label of the row that clears an optional field. Defaults to "None". */
  clearLabel?: string;
}

/** A record chosen by searching on the server. Typing on the focused field starts the search. */
export function PickerField<TOption extends Option>(props: PickerFieldProps<TOption>) {
  const { source, value, onChange, clearLabel = props.isOptional ? 'None' : undefined, ...fieldProps } = props;
  const [initialSearchText, setInitialSearchText] = useState<string>();
  const openSheet = useCallback(() => setInitialSearchText(''), []);
  return (
    <>
      <FieldTrigger {...fieldProps} valueLabel={value?.label} onPress={openSheet} onType={setInitialSearchText} />
      <PickerSheet
        title={props.label}
        {...{ source, value, onChange, clearLabel, initialSearchText }}
        isOpen={initialSearchText !== undefined}
        onClose={() => setInitialSearchText(undefined)}
      />
    </>
  );
}
