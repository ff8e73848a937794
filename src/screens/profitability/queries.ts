import {
  getGetProfitabilityBridgeQueryOptions,
  getGetProfitabilityCurveQueryOptions,
  getGetProfitabilityPivotQueryOptions,
  getGetProfitabilityQueryOptions,
  getGetProfitabilityTrendQueryOptions,
} from '../../api/generated/profitability';
import type { ProfitLayout } from '../../api/generated/api.schemas';
import type { ExportRequest } from '../../components/report';
import type { Settings } from './settings';

/** The query of one layout. Layouts that show each other's figures share these, and so share the cache. */
export function getLayoutQueryOptions(layout: ProfitLayout, settings: Settings) {
  const { orgId, selection, allocation, dimension, across, measure, compare } = settings;
  switch (layout) {
    case 'ranking':
      return getGetProfitabilityQueryOptions(orgId, { ...selection, ...allocation, dimension, compare });
    case 'trend':
      return getGetProfitabilityTrendQueryOptions(orgId, { ...selection, ...allocation, dimension, measure });
    case 'change':
      return getGetProfitabilityBridgeQueryOptions(orgId, {
        ...selection,
        ...(settings.isAllocated && { ...allocation, dimension }),
        compare: compare ?? 'prior_year',
      });
    case 'pivot':
      return getGetProfitabilityPivotQueryOptions(orgId, { ...selection, ...allocation, dimension, across, measure });
    case 'curve':
      return getGetProfitabilityCurveQueryOptions(orgId, { ...selection, ...allocation, dimension });
  }
}

/** The monthly series `revenue`, `assignedMargin`, `losses` and `margin`. */
export function getSummaryQueryOptions({ orgId, selection, allocation, dimension }: Settings) {
  return getGetProfitabilityTrendQueryOptions(orgId, { ...selection, ...allocation, dimension });
}

/** A generated query key is the request's path and parameters, so the export is the report that the screen loaded. */
export function toExportRequest([url, params]: readonly unknown[], extraParams?: object): ExportRequest {
  return { url: String(url), params: { ...(params as object), ...extraParams } };
}
