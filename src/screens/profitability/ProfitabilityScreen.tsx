import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { ProfitabilityReport, ProfitLayout } from '../../api/generated/api.schemas';
import { Banner, Button, ContextItem, ContextRow, SegmentedTabs, tw, type EmptyStateProps } from '../../components';
import { ReportScreen } from '../../components/report';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsWide } from '../../hooks/useIsWide';
import { useSearch } from '../../hooks/useSearch';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatDateRange } from '../../utils/dates';
import { formatMoney, isZero } from '../../utils/money';
import { AllocationSheet } from './controls/AllocationSheet';
import { AllocationItem, ComparisonSelect, DimensionSelect, PeriodSelect } from './controls/contextItems';
import { FilterChips } from './controls/FilterChips';
import { OptionsSheet } from './controls/OptionsSheet';
import { SavedViewsSheet } from './controls/SavedViewsSheet';
import { ChangeLayout } from './layouts/ChangeLayout';
import { CurveLayout } from './layouts/CurveLayout';
import type { LayoutProps } from './layouts/layoutProps';
import { PivotLayout, TrendLayout } from './layouts/matrixLayouts';
import { RankingLayout } from './layouts/RankingLayout';
import { getLayoutQueryOptions, toExportRequest } from './queries';
import type { SettingParams } from './routes';
import { hasFigures } from './rows';
import { NO_FILTERS, useSettings, type SettingsProps } from './settings';
import { LAYOUT_TABS } from './vocabulary';

const LAYOUTS: Record<ProfitLayout, ComponentType<LayoutProps>> = {
  ranking: RankingLayout,
  trend: TrendLayout,
  change: ChangeLayout,
  pivot: PivotLayout,
  curve: CurveLayout,
};

function useEmptyState({ settings, onChange }: SettingsProps): EmptyStateProps {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const dates = formatDateRange(settings.period);
  if (settings.filterCount > 0) {
    const action = { label: 'Clear filters', variant: 'secondary', onPress: () => onChange(NO_FILTERS) } as const;
    return {
      icon: 'magnify',
      tone: 'neutral',
      title: 'No results',
      message: `Nothing matches these filters in ${dates}.`,
      action,
    };
  }
  return {
    icon: 'chart-waterfall',
    title: 'No income or costs yet',
    message: `Nothing is posted for ${dates}. Give lines a customer, job, product or class to see who and what makes money.`,
    action: canOpenRoute('NewJournalEntry') && {
      label: 'Create journal entry',
      onPress: () => navigation.push('NewJournalEntry'),
    },
  };
}

interface ControlsProps extends SettingsProps {
  onOpenAllocation: () => void;
  onOpenViews: () => void;
}

function Controls({ onOpenAllocation, onOpenViews, ...props }: ControlsProps) {
  const { layout } = props.settings;
  if (useIsWide()) {
    return (
      <>
        <DimensionSelect {...props} />
        <PeriodSelect {...props} />
        {(layout === 'ranking' || layout === 'change') && (
          <ComparisonSelect {...props} isRequired={layout === 'change'} />
        )}
        <AllocationItem settings={props.settings} onPress={onOpenAllocation} />
      </>
    );
  }
  return (
    <>
      <ContextRow>
        <DimensionSelect {...props} />
        <ContextItem icon="bookmark-outline" title="Views" label="Saved views" onPress={onOpenViews} />
      </ContextRow>
      <PeriodSelect {...props} />
    </>
  );
}

function Warnings({ report, settings }: { report: ProfitabilityReport | undefined } & Pick<SettingsProps, 'settings'>) {
  const difference = report?.reconciliation?.difference;
  if (report && difference && !isZero(difference)) {
    const message = `This report differs from Profit & Loss by ${formatMoney(
      difference,
      report.currency,
    )}. Rely on Profit & Loss, and tell your administrator.`;
    return <Banner tone="danger" message={message} />;
  }
  const filtersOverhead = settings.isAllocated && report?.filters.some(filter => filter.dimension !== 'entity');
  return filtersOverhead && <Banner message="Only overhead that passes these filters is allocated." />;
}

export default function ProfitabilityScreen({ route, navigation }: RouteProps<'Profitability'>) {
  const isWide = useIsWide();
  const settings = useSettings(route.params);
  const props = { settings, onChange: (changes: SettingParams) => navigation.setParams(changes) };
  const options = getLayoutQueryOptions(settings.layout, settings);
  const query = useQuery(options);
  const [optionsSheet, allocationSheet, viewsSheet] = [useDisclosure(), useDisclosure(), useDisclosure()];
  const search = useSearch();
  // The screen narrows the rows that it has. An export asks the server for the same ones.
  const listing = { search: search.text.trim() || undefined, lossesOnly: settings.showsLossesOnly || undefined };
  const labels = query.data?.filters;
  const Layout = LAYOUTS[settings.layout];
  const tabs = (
    <SegmentedTabs tabs={LAYOUT_TABS} value={settings.layout} onChange={layout => props.onChange({ layout })} />
  );

  return (
    <ReportScreen
      title="Profitability"
      query={query}
      exportRequest={toExportRequest(options.queryKey, settings.layout === 'ranking' ? listing : undefined)}
      actions={[
        !isWide && { icon: 'tune', label: 'Report options', count: settings.filterCount, onPress: optionsSheet.open },
      ]}
      controls={<Controls {...props} onOpenAllocation={allocationSheet.open} onOpenViews={viewsSheet.open} />}
      header={
        <>
          {isWide ? (
            <View style={tw`flex-row items-center border-t border-primaryBorder bg-primarySurface pr-4`}>
              <View style={tw`flex-1`}>{tabs}</View>
              <Button label="Filters" icon="filter-variant" variant="text" size="small" onPress={optionsSheet.open} />
              <Button
                label="Saved views"
                icon="bookmark-outline"
                variant="text"
                size="small"
                onPress={viewsSheet.open}
              />
            </View>
          ) : (
            tabs
          )}
          <FilterChips {...props} labels={labels} />
          <Warnings report={query.data} settings={settings} />
        </>
      }
      empty={useEmptyState(props)}
      isEmpty={report => !hasFigures(report)}
      renderBody={report => (
        <Layout {...props} {...{ report, search }} onRefresh={query.refetch} onOpenAllocation={allocationSheet.open} />
      )}
    >
      <OptionsSheet {...props} labels={labels} {...optionsSheet.props} />
      <AllocationSheet {...props} {...allocationSheet.props} />
      <SavedViewsSheet {...props} {...viewsSheet.props} />
    </ReportScreen>
  );
}
