import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionRow } from '../layout/ActionBar';
import { BadgeRow } from '../primitives/Badge';
import { Chip } from '../primitives/Chip';
import { Text } from '../primitives/Text';
import { tw } from '../tw';
import type { Option } from './OptionRow';
import { Sheet } from './Sheet';
import type { SheetVisibility } from './sheetTypes';

interface FilterSheetProps<TFilters> extends SheetVisibility {
  title?: string;
  value: TFilters;
  /** What "Reset" applies. */
  defaultValue: TFilters;
  onChange: (filters: TFilters) => void;
  /** Renders the controls for a draft, which reaches `onChange` on Apply. */
  children: (draft: TFilters, updateDraft: (changes: Partial<TFilters>) => void) => ReactNode;
}

function OpenFilterSheet<TFilters>(props: FilterSheetProps<TFilters>) {
  const { title = 'Filter', value, defaultValue, onChange, onClose, children } = props;
  const [draft, setDraft] = useState(value);
  const applyFilters = (filters: TFilters) => {
    onChange(filters);
    onClose();
  };
  const footer = (
    <ActionRow
      actions={[
        { label: 'Reset', variant: 'secondary', onPress: () => applyFilters(defaultValue) },
        { label: 'Apply', onPress: () => applyFilters(draft) },
      ]}
    />
  );
  return (
    <Sheet title={title} isOpen onClose={onClose} footer={footer}>
      {children(draft, changes => setDraft(current => ({ ...current, ...changes })))}
    </Sheet>
  );
}

export function FilterSheet<TFilters>(props: FilterSheetProps<TFilters>) {
  return props.isOpen ? <OpenFilterSheet {...props} /> : null;
}

interface ChipGroupProps<TValue extends string> {
  label: string;
  options: readonly Option<TValue>[];
  value: TValue | undefined;
  /** Receives undefined when the selected chip is pressed again. */
  onChange: (value: TValue | undefined) => void;
}

/** One filter as a row of chips, of which at most one is selected. */
export function ChipGroup<TValue extends string>({ label, options, value, onChange }: ChipGroupProps<TValue>) {
  return (
    <View role="group" aria-label={label} style={tw`gap-2`}>
      <Text variant="secondary">{label}</Text>
      <BadgeRow>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value === value ? undefined : option.value)}
          />
        ))}
      </BadgeRow>
    </View>
  );
}
