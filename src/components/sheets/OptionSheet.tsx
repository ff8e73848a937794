import { useState, type ReactNode } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { matchesSearch } from '../../utils/text';
import { EmptyState } from '../feedback/EmptyState';
import { SearchField } from '../fields/SearchField';
import { ActionRow } from '../layout/ActionBar';
import { OptionRow, type Option } from './OptionRow';
import { Sheet } from './Sheet';
import type { SheetVisibility } from './sheetTypes';
import { useActiveOption } from './useActiveOption';

const MAX_UNSEARCHED_OPTION_COUNT = 10;

interface OptionListSheetProps<TValue extends string> extends SheetVisibility {
  title: string;
  options: readonly Option<TValue>[];
}

interface SelectionProps<TValue extends string> {
  role: 'radio' | 'checkbox';
  selectedValues: readonly (TValue | null | undefined)[];
  onPressOption: (value: TValue) => void;
  footer?: ReactNode;
}

function OptionListSheet<TValue extends string>(props: OptionListSheetProps<TValue> & SelectionProps<TValue>) {
  const { title, options, role, selectedValues, onPressOption, footer, onClose } = props;
  const isWide = useIsWide();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;
  const matches = options.filter(option => matchesSearch(`${option.label} ${option.description ?? ''}`, searchText));
  const { activeIndex, onKeyPress } = useActiveOption(matches.length, searchText);
  const chooseActiveOption = () => {
    const option = matches[activeIndex];
    if (option && !option.disabledReason) {
      onPressOption(option.value);
    }
  };
  const searchField = isSearchable && (
    <SearchField
      value={searchText}
      onChangeText={setSearchText}
      autoFocus={isWide}
      onKeyPress={onKeyPress}
      onSubmitEditing={isWide ? chooseActiveOption : undefined}
    />
  );
  return (
    <Sheet
      title={title}
      isOpen
      onClose={onClose}
      isPadded={false}
      isTall={isSearchable}
      header={searchField}
      footer={footer}
      width={440}
    >
      {matches.map(({ value, ...option }, index) => (
        <OptionRow
          key={value}
          {...option}
          role={role}
          isSelected={selectedValues.includes(value)}
          isActive={isWide && isSearchable && index === activeIndex}
          onPress={() => onPressOption(value)}
        />
      ))}
      {matches.length === 0 && (
        <EmptyState isCompact icon="magnify" title={searchText ? 'No matches' : 'Nothing to choose yet'} />
      )}
    </Sheet>
  );
}

export interface OptionSheetProps<TValue extends string> extends OptionListSheetProps<TValue> {
  value: TValue | null | undefined;
  onChange: (value: TValue) => void;
}

/** Chooses one of a fixed list. A long list gets a search field. */
export function OptionSheet<TValue extends string>({ value, onChange, ...props }: OptionSheetProps<TValue>) {
  const chooseValue = (nextValue: TValue) => {
    onChange(nextValue);
    props.onClose();
  };
  return props.isOpen ? (
    <OptionListSheet {...props} role="radio" selectedValues={[value]} onPressOption={chooseValue} />
  ) : null;
}

export interface MultiOptionSheetProps<TValue extends string> extends OptionListSheetProps<TValue> {
  value: readonly TValue[];
  onChange: (values: TValue[]) => void;
}

/** Chooses any number of a fixed list. Each press reports the new values. */
export function MultiOptionSheet<TValue extends string>({ value, onChange, ...props }: MultiOptionSheetProps<TValue>) {
  const toggleValue = (toggled: TValue) =>
    onChange(value.includes(toggled) ? value.filter(other => other !== toggled) : [...value, toggled]);
  const allValues = props.options.filter(option => !option.disabledReason).map(option => option.value);
  const footer = (
    <ActionRow
      actions={[
        value.length > 0
          ? { label: 'Clear', variant: 'secondary', onPress: () => onChange([]) }
          : { label: 'Select all', variant: 'secondary', onPress: () => onChange(allValues) },
        { label: 'Done', onPress: props.onClose },
      ]}
    />
  );
  return props.isOpen ? (
    <OptionListSheet {...props} role="checkbox" selectedValues={value} onPressOption={toggleValue} footer={footer} />
  ) : null;
}
