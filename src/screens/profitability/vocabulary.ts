import type { AllocationDriver, ProfitDimension, ProfitLayout, ProfitMeasure } from '../../api/generated/api.schemas';
import type { IconName, Option } from '../../components';
import type { FilterName } from './routes';

/** Keys that the server gives to rows and columns. */
export const UNASSIGNED_KEY = 'unassigned';
export const TOTAL_KEY = 'total';
export const OTHERS_KEY = 'others';
export const ACCOUNT_KEY_PREFIX = 'account:';
export const OVERHEAD_KEY_PREFIX = 'overhead:';

interface DimensionWords {
  label: string;
  noun: string;
  plural: string;
  icon: IconName;
  filterName: FilterName;
  /** What one of its rows is most usefully split by. */
  detail: ProfitDimension;
}

// prettier-ignore
export const DIMENSIONS: Record<ProfitDimension, DimensionWords> = {
  customer: { label: 'Customer', noun: 'customer', plural: 'customers', icon: 'account-group-outline', filterName: 'customer', detail: 'product' },
  job: { label: 'Job', noun: 'job', plural: 'jobs', icon: 'briefcase-outline', filterName: 'job', detail: 'class' },
  project: { label: 'Project', noun: 'project', plural: 'projects', icon: 'folder-outline', filterName: 'project', detail: 'job' },
  product: { label: 'Product', noun: 'product', plural: 'products', icon: 'package-variant-closed', filterName: 'product', detail: 'customer' },
  class: { label: 'Class', noun: 'class', plural: 'classes', icon: 'shape-outline', filterName: 'class', detail: 'customer' },
  entity: { label: 'Entity', noun: 'entity', plural: 'entities', icon: 'domain', filterName: 'onlyEntity', detail: 'customer' },
};

export const DIMENSION_NAMES = Object.keys(DIMENSIONS) as ProfitDimension[];

export function listDimensionOptions(prefix: string): Option<ProfitDimension>[] {
  return DIMENSION_NAMES.map(value => ({
    value,
    label: `${prefix} ${DIMENSIONS[value].noun}`,
    icon: DIMENSIONS[value].icon,
    description: value === 'class' ? 'Business activity' : undefined,
  }));
}

export const LAYOUT_TABS: Option<ProfitLayout>[] = [
  { value: 'ranking', label: 'Ranking' },
  { value: 'trend', label: 'Trend' },
  { value: 'change', label: 'What changed' },
  { value: 'pivot', label: 'Pivot' },
  { value: 'curve', label: 'Curve' },
];

export const MEASURE_OPTIONS: Option<ProfitMeasure>[] = [
  { value: 'margin', label: 'Margin' },
  { value: 'margin_percent', label: 'Margin %' },
  { value: 'revenue', label: 'Revenue' },
  { value: 'gross_margin', label: 'Gross margin' },
  { value: 'costs', label: 'Costs' },
];

export const NO_COMPARISON = 'none';

export const COMPARISON_OPTIONS = [
  { value: 'prior_year', label: 'Against prior year' },
  { value: 'prior_period', label: 'Against prior period' },
  { value: NO_COMPARISON, label: 'No comparison' },
] as const;

export const DRIVERS: Record<AllocationDriver, { label: string; description: string }> = {
  revenue: { label: 'Revenue', description: 'Whoever brings in more carries more' },
  direct_cost: { label: 'Direct cost', description: 'In proportion to the costs already assigned' },
  labor_hours: { label: 'Labor hours', description: 'In proportion to the time logged on jobs' },
  quantity: { label: 'Quantity sold', description: 'In proportion to the units sold' },
  fixed: { label: 'Fixed percentages', description: 'You set each share' },
};
