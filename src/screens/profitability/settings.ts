import {
  ProfitDimension,
  ProfitLayout,
  ProfitMeasure,
  type Comparison,
  type ProfitViewSettings,
} from '../../api/generated/api.schemas';
import { useReportPeriod } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import { parseEnumValue } from '../../utils/routeParams';
import type { FilterName, SettingParams } from './routes';
import { DIMENSION_NAMES, DIMENSIONS, NO_COMPARISON } from './vocabulary';

type Filters = Partial<Record<FilterName, string>>;

function pickFilters(source: Partial<Record<FilterName, string | null>>): Filters {
  const names = DIMENSION_NAMES.map(dimension => DIMENSIONS[dimension].filterName);
  return Object.fromEntries(names.map(name => [name, source[name] || undefined]));
}

function parseComparison(text: string | undefined): Comparison | undefined {
  if (text === NO_COMPARISON) {
    return undefined;
  }
  return text === 'prior_period' ? text : 'prior_year';
}

/** Everything that decides what the report shows. It lives in the URL, so that Back, reload and links keep it. */
export function useSettings(params: SettingParams = {}) {
  const { orgId, entityParam } = useEntityScope();
  const period = useReportPeriod(params);
  const dimension = parseEnumValue(ProfitDimension, params.dimension) ?? 'customer';
  const across = parseEnumValue(ProfitDimension, params.across);
  const filters = pickFilters(params);
  const layout = parseEnumValue(ProfitLayout, params.layout) ?? 'ranking';
  const isAllocated = params.allocate === 'true';
  return {
    orgId,
    params,
    period,
    dimension,
    filters,
    isAllocated,
    layout,
    across: across && across !== dimension ? across : DIMENSIONS[dimension].detail,
    measure: parseEnumValue(ProfitMeasure, params.measure) ?? 'margin',
    compare: parseComparison(params.compare),
    excludedPoolIds: params.excludedPools?.split(',').filter(Boolean) ?? [],
    showsLossesOnly: params.lossesOnly === 'true',
    filterCount: Object.values(filters).filter(Boolean).length,
    /** The API parameters that select the journal lines. */
    selection: { entity: entityParam, ...period, ...filters },
    allocation: isAllocated ? { allocate: true, excludedPools: params.excludedPools } : {},
  };
}

export type Settings = ReturnType<typeof useSettings>;

export interface SettingsProps {
  settings: Settings;
  onChange: (changes: SettingParams) => void;
}

export const NO_FILTERS = pickFilters({});

export function toFlagParam(isSet: boolean | undefined): string | undefined {
  return isSet ? 'true' : undefined;
}

export function toSavedSettings(settings: Settings, keepsDates: boolean): ProfitViewSettings {
  const { layout, dimension, across, measure, compare, filters, excludedPoolIds } = settings;
  return {
    ...{ layout, dimension, across, measure, compare, filters, excludedPoolIds },
    ...(keepsDates && settings.period),
    allocate: settings.isAllocated,
    lossesOnly: settings.showsLossesOnly,
  };
}

/** Names every parameter, so that nothing of the previous view remains. */
export function toSettingParams(saved: ProfitViewSettings): SettingParams {
  return {
    ...pickFilters(saved.filters ?? {}),
    layout: saved.layout,
    dimension: saved.dimension,
    across: saved.across ?? undefined,
    measure: saved.measure,
    from: saved.from ?? undefined,
    to: saved.to ?? undefined,
    compare: saved.compare ?? NO_COMPARISON,
    allocate: toFlagParam(saved.allocate),
    excludedPools: saved.excludedPoolIds?.join(',') || undefined,
    lossesOnly: toFlagParam(saved.lossesOnly),
  };
}
