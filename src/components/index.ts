export { DesignSystemProvider } from './DesignSystemProvider';
export { mergeClasses, tw } from './tw';

export { Amount } from './primitives/Amount';
export { Avatar } from './primitives/Avatar';
export { Badge, BadgeRow, type BadgeProps } from './primitives/Badge';
export { Button, type Action } from './primitives/Button';
export { Card, Divider } from './primitives/Card';
export { Checkbox } from './primitives/Checkbox';
export { Chip } from './primitives/Chip';
export { FigureRow } from './primitives/FigureRow';
export { FittedText } from './primitives/FittedText';
export { FactGrid, FactList, FactRow, type FactRowProps } from './primitives/FactList';
export { Icon } from './primitives/Icon';
export { CountBadge, IconButton } from './primitives/IconButton';
export type { IconName } from './primitives/iconNames';
export { Logo } from './primitives/Logo';
export { ProgressBar, ProgressRing } from './primitives/Progress';
export { Section, SectionHeading } from './primitives/SectionHeading';
export { SegmentedTabs } from './primitives/SegmentedTabs';
export { Switch } from './primitives/Switch';
export { Text } from './primitives/Text';
export { TextLink } from './primitives/TextLink';
export { Timeline, type TimelineStep } from './primitives/Timeline';
export { Touchable } from './primitives/Touchable';

export { Banner } from './feedback/Banner';
export { EmptyState, type EmptyStateProps } from './feedback/EmptyState';
export { OfflineBanner } from './feedback/OfflineBanner';
export { CardSkeleton, ListSkeleton, Skeleton, SkeletonGroup } from './feedback/Skeleton';
export { showSuccess, SuccessAnimation } from './feedback/success';
export { showErrorToast, showToast } from './feedback/toast';

export { AmountField } from './fields/AmountField';
export { DateField } from './fields/DateField';
export { FieldFrame } from './fields/FieldFrame';
export { FieldTrigger } from './fields/FieldTrigger';
export { PickerField } from './fields/PickerField';
export { SearchField } from './fields/SearchField';
export { SelectField } from './fields/SelectField';
export { TextField } from './fields/TextField';

export { ActionMenu, type ActionList } from './sheets/ActionMenu';
export { ConfirmDialog } from './sheets/ConfirmDialog';
export { DateSheet } from './sheets/DateSheet';
export { ChipGroup, FilterSheet } from './sheets/FilterSheet';
export { OptionRow, type Option } from './sheets/OptionRow';
export { MultiOptionSheet, OptionSheet } from './sheets/OptionSheet';
export { PeriodSheet } from './sheets/PeriodSheet';
export { getPickerQuery, PickerSheet, type PickerSource } from './sheets/PickerSheet';
export { Sheet } from './sheets/Sheet';

export { ActionBar, ActionRow } from './layout/ActionBar';
export type { AppBarAction } from './layout/AppBarActions';
export { BulkBar } from './layout/BulkBar';
export { CardGrid } from './layout/CardGrid';
export { AppChromeContext, IsContentHiddenContext } from './layout/contexts';
export {
  ContextDate,
  ContextItem,
  ContextPeriod,
  ContextRow,
  ContextSelect,
  ContextStrip,
} from './layout/ContextStrip';
export { FilterHeader } from './layout/FilterHeader';
export { PanelFocusScope } from './layout/PanelFocusScope';
export { RootView } from './layout/RootView';
export { Screen } from './layout/Screen';
export { ScrollBody, useRefreshControl } from './layout/ScrollBody';
export { TotalBar } from './layout/TotalBar';

export type { Column, ColumnList, Sort } from './lists/columns';
export { DataTable } from './lists/DataTable';
export { getListItems, useListQuery } from './lists/listQuery';
export { ListRow, ListSectionHeader } from './lists/ListRow';
export { SettingsGroup, SettingsRow } from './lists/SettingsRow';

export {
  FormAmountField,
  FormDateField,
  FormMultiSelectField,
  FormPickerField,
  FormSelectField,
  FormSwitch,
  FormTextField,
} from './forms/formFields';
export { FormRow, FormSection } from './forms/FormSection';
export { FormSheet } from './forms/FormSheet';
export { LineEditor } from './forms/LineEditor';
export type { LineColumn } from './forms/LineGrid';
export {
  codeSchema,
  createAmountSchema,
  createDateSchema,
  createNameSchema,
  createOptionalOptionSchema,
  createOptionSchema,
  createTextSchema,
  findAmountError,
  nameSchema,
  noteSchema,
  untrimmedNoteSchema,
} from './forms/schemas';
export { UnsavedChangesGuard } from './forms/UnsavedChangesGuard';
export type { SubmitAction } from './forms/useFormSubmission';
export { useDeferredFormValues } from './forms/useDeferredFormValues';
export { useZodForm } from './forms/useZodForm';

export { DetailScreen } from './frames/DetailScreen';
export { FormScreen } from './frames/FormScreen';
export { ListScreen } from './frames/ListScreen';
export { omitCachedData, PendingForm } from './frames/PendingForm';
export { QueryBoundary, RefreshErrorBanner, type QueryState } from './frames/QueryBoundary';
export { RecordSummary } from './frames/RecordSummary';

export { HistoryButton } from './history/HistoryButton';
export { HistorySheet } from './history/HistorySheet';

export { ChartCard } from './charts/ChartCard';
export { Legend } from './charts/ChartFrame';
export { BarChart, LineChart, WaterfallChart, type ChartSeries, type WaterfallStep } from './charts/charts';
export { KpiTile, StatTile } from './charts/Tiles';
export { TrendBars } from './charts/TrendBars';
