import type { NewOverheadPool, NewProfitView, OverheadPool, ProfitView } from '../../../src/api/generated/api.schemas';
import { ACCOUNT_CODES, type AccountName } from '../activity/plannedEntry';
import { type DemoStep, forEachEntity } from '../context';

const MARKETING_PERCENT_BY_CLASS = { EQP: '55', INS: '30', MNT: '15' };

const SAVED_VIEWS: NewProfitView[] = [
  { name: 'Customers after overhead', settings: { dimension: 'customer', allocate: true, compare: 'prior_year' } },
  { name: 'Jobs losing money', settings: { dimension: 'job', lossesOnly: true } },
  {
    name: 'Product margins by customer',
    settings: { layout: 'pivot', dimension: 'customer', across: 'product', measure: 'margin_percent' },
  },
];

const loadOverheadPools = forEachEntity(async ({ members: { accountant } }, entity) => {
  const listIds = (...names: AccountName[]) => names.map(name => entity.accounts.get(ACCOUNT_CODES[name]));
  const shares = Object.entries(MARKETING_PERCENT_BY_CLASS).map(([code, percent]) => ({
    valueId: entity.classes.get(code),
    percent,
  }));
  const pools: Omit<NewOverheadPool, 'entityId'>[] = [
    { name: 'Premises', driver: 'revenue', accountIds: listIds('rent', 'utilities', 'insurance') },
    { name: 'Office staff', driver: 'direct_cost', accountIds: listIds('salaries', 'payrollTaxes', 'benefits') },
    { name: 'Marketing', driver: 'fixed', accountIds: listIds('marketing'), shareDimension: 'class', shares },
  ];
  for (const pool of pools) {
    await accountant.api.post<OverheadPool, NewOverheadPool>('/overhead-pools', { ...pool, entityId: entity.id });
  }
});

export const loadProfitability: DemoStep = async context => {
  await loadOverheadPools(context);
  for (const view of SAVED_VIEWS) {
    await context.members.accountant.api.post<ProfitView, NewProfitView>('/profitability-views', view);
  }
};
