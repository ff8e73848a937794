import type {
  AccountSubtype,
  CustomReportColumn,
  CustomReportDefinition,
  CustomReportFormat,
  CustomReportRow,
} from '../../api/generated/api.schemas';
import type { IconName } from '../../components/primitives/iconNames';

interface Template {
  name: string;
  description: string;
  icon: IconName;
  definition: CustomReportDefinition;
}

function toKey(label: string): string {
  return label.toLowerCase().replace(/\W+/g, '-');
}

function createAccountRow(
  label: string,
  subtypes: AccountSubtype[],
  splitBy?: CustomReportRow['splitBy'],
): CustomReportRow {
  return { key: toKey(label), kind: 'accounts', label, subtypes, splitBy };
}

function createFormulaRow(label: string, formula: string, format: CustomReportFormat = 'amount'): CustomReportRow {
  return { key: toKey(label), kind: 'formula', label, formula, format };
}

function createPlainRow(kind: 'heading' | 'subtotal', label: string): CustomReportRow {
  return { key: toKey(label), kind, label };
}

const REVENUE_ROW = createAccountRow('Revenue', ['revenue']);
const ACTUAL_COLUMN: CustomReportColumn = { key: 'actual', kind: 'actual' };

const PROFIT_ROWS = [
  REVENUE_ROW,
  createAccountRow('Cost of sales', ['cost_of_sales', 'direct_labor']),
  createFormulaRow('Gross profit', '[Revenue] - [Cost of sales]'),
  createFormulaRow('Gross margin', '[Gross profit] / [Revenue]', 'percent'),
  createAccountRow('Operating expenses', ['operating_expense'], 'account'),
  createFormulaRow('EBITDA', '[Gross profit] - [Operating expenses]'),
  createAccountRow('Depreciation', ['depreciation']),
  createAccountRow('Other income and expenses', ['other_income', 'other_expense']),
  createFormulaRow('Net income', '[EBITDA] - [Depreciation] + [Other income and expenses]'),
];

function listComparedColumns(against: CustomReportColumn): CustomReportColumn[] {
  const keys = { columnKey: ACTUAL_COLUMN.key, againstKey: against.key };
  return [
    ACTUAL_COLUMN,
    against,
    { key: 'variance', kind: 'variance', ...keys },
    { key: 'variance-percent', kind: 'variance_percent', ...keys },
  ];
}

/** What a new report can start from. */
export const TEMPLATES = {
  management: {
    name: 'Management P&L',
    description: 'Gross margin and EBITDA against the budget',
    icon: 'chart-line',
    definition: {
      period: 'last_month',
      rows: PROFIT_ROWS,
      columns: listComparedColumns({ key: 'budget', kind: 'budget' }),
    },
  },
  entities: {
    name: 'Results by entity',
    description: 'Each entity side by side, with eliminations',
    icon: 'domain',
    definition: { rows: PROFIT_ROWS, columns: [{ ...ACTUAL_COLUMN, splitBy: 'entity' }] },
  },
  customers: {
    name: 'Top customers',
    description: 'Revenue of the ten largest, against last year',
    icon: 'account-group-outline',
    definition: {
      period: 'last_twelve_months',
      rows: [{ ...REVENUE_ROW, splitBy: 'customer', limit: 10 }],
      columns: [
        ...listComparedColumns({ key: 'prior', kind: 'actual', period: 'prior_year' }),
        { key: 'share', kind: 'percent_of_row', columnKey: ACTUAL_COLUMN.key, rowKey: REVENUE_ROW.key },
      ],
    },
  },
  workingCapital: {
    name: 'Working capital',
    description: 'Current assets, liabilities and ratios by quarter',
    icon: 'scale-balance',
    definition: {
      period: 'last_twelve_months',
      rows: [
        createPlainRow('heading', 'Assets'),
        createAccountRow('Cash', ['cash']),
        createAccountRow('Receivables', ['receivable']),
        createAccountRow('Inventory and other', ['inventory', 'other_current_asset']),
        createPlainRow('subtotal', 'Current assets'),
        createPlainRow('heading', 'Liabilities'),
        createAccountRow('Payables', ['payable']),
        createAccountRow('Cards, tax and other', ['credit_card', 'tax', 'other_current_liability']),
        createPlainRow('subtotal', 'Current liabilities'),
        createFormulaRow('Working capital', '[Current assets] - [Current liabilities]'),
        createFormulaRow('Current ratio', '[Current assets] / [Current liabilities]', 'number'),
        createFormulaRow('Quick ratio', '([Cash] + [Receivables]) / [Current liabilities]', 'number'),
      ],
      columns: [{ ...ACTUAL_COLUMN, splitBy: 'quarter' }],
    },
  },
} satisfies Record<string, Template>;

export const BLANK_DEFINITION: CustomReportDefinition = { rows: [], columns: [ACTUAL_COLUMN] };
