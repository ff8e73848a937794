import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsTextEnlarged } from '../../hooks/useIsTextEnlarged';
import { useIsWide } from '../../hooks/useIsWide';
import { formatDate, formatDateRange } from '../../utils/dates';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/iconNames';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { DateSheet } from '../sheets/DateSheet';
import { OptionSheet, type OptionSheetProps } from '../sheets/OptionSheet';
import { PeriodSheet, type PeriodSheetProps } from '../sheets/PeriodSheet';
import type { SheetVisibility } from '../sheets/sheetTypes';
import { mergeClasses, tw } from '../tw';

/** The pale blue strip under the app bar: rows on a phone, one line on a wide screen, which also shows `trailing`. */
export function ContextStrip({ children, trailing }: PropsWithChildren<{ trailing?: ReactNode }>) {
  if (!useIsWide()) {
    return (
      <View style={tw`overflow-hidden bg-primarySurface px-4`}>
        {/* The negative margin hides the last row's divider. */}
        <View style={tw`-mb-px`}>{children}</View>
      </View>
    );
  }
  return (
    <View style={tw`min-h-13 flex-row items-center gap-4 bg-primarySurface py-1.5 pl-4 pr-6`}>
      <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-3`}>{children}</View>
      {trailing}
    </View>
  );
}

/** Puts short items of a ContextStrip in one row on a phone. */
export function ContextRow({ children }: PropsWithChildren) {
  const isTextEnlarged = useIsTextEnlarged();
  if (useIsWide() || isTextEnlarged) {
    return children;
  }
  return (
    <View style={tw`flex-row gap-4`}>
      {Children.map(children, child => child && <View style={tw`shrink grow`}>{child}</View>)}
    </View>
  );
}

interface ContextItemProps {
  icon: IconName;
  /** What the item chooses, such as "Period". Part of the accessible name. */
  title: string;
  /** The current choice. */
  label: string;
  onPress?: () => void;
}

export function ContextItem({ icon, title, label, onPress }: ContextItemProps) {
  const isWide = useIsWide();
  const style = mergeClasses(
    'flex-row items-center gap-2',
    isWide ? 'min-h-9 max-w-full rounded-input px-2' : 'min-h-11 border-b border-primaryBorder',
  );
  const content = (
    <>
      <Icon name={icon} size={18} />
      <Text weight="medium" numberOfLines={2} style={isWide ? tw`shrink` : tw`flex-1`}>
        {label}
      </Text>
    </>
  );
  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable aria-label={`${title}: ${label}`} onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-down" size={18} color="text" />
    </Touchable>
  );
}

type ContextSelectProps<TValue extends string> = Omit<OptionSheetProps<TValue>, keyof SheetVisibility> & {
  icon: IconName;
  /** Replaces the selected option's label. */
  label?: string;
};

export function ContextSelect<TValue extends string>({ icon, label, ...sheetProps }: ContextSelectProps<TValue>) {
  const sheet = useDisclosure();
  const { title, options, value } = sheetProps;
  const shownLabel = label ?? options.find(option => option.value === value)?.label ?? title;
  return (
    <>
      <ContextItem icon={icon} title={title} label={shownLabel} onPress={sheet.open} />
      <OptionSheet {...sheetProps} {...sheet.props} />
    </>
  );
}

export function ContextPeriod(props: Omit<PeriodSheetProps, keyof SheetVisibility>) {
  const sheet = useDisclosure();
  const label = props.value ? formatDateRange(props.value) : 'All dates';
  return (
    <>
      <ContextItem icon="calendar-blank-outline" title="Period" label={label} onPress={sheet.open} />
      <PeriodSheet {...props} {...sheet.props} />
    </>
  );
}

/** The date of a report that shows balances. */
export function ContextDate(props: { value: string; onChange: (date: string) => void }) {
  const sheet = useDisclosure();
  return (
    <>
      <ContextItem
        icon="calendar-blank-outline"
        title="Date"
        label={`As of ${formatDate(props.value)}`}
        onPress={sheet.open}
      />
      <DateSheet title="As of" {...props} {...sheet.props} />
    </>
  );
}
