import { screen, waitFor, within } from '@testing-library/react-native';
import { US_ENTITY } from '../../../dev/server/fixtures';
import { registerJobHandlers } from '../../../dev/server/handlers/jobs';
import { LAKESIDE_JOB, LAKESIDE_PERFORMANCE } from '../../../dev/server/jobFixtures';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { JobTransaction } from '../../api/generated/api.schemas';
import { formatBudgetShare } from './jobDisplay';

type JobData = Parameters<typeof registerJobHandlers>[1];

const MONTHLY_LABOR: JobTransaction = {
  id: 'labor-june',
  entryStatus: 'posted',
  source: 'time',
  date: '2026-06-30',
  account: { id: 'labor', code: '5110', name: 'Job labor' },
  category: 'labor',
  hours: '100',
  amount: '4000.00',
};

function renderJobs(data: JobData) {
  return renderScreen('Jobs', undefined, { setUp: server => registerJobHandlers(server, data) });
}

async function renderJob(data: JobData) {
  await renderScreen('Job', { id: LAKESIDE_JOB.id }, { setUp: server => registerJobHandlers(server, data) });
  await screen.findByText('Budget against actual');
}

describe('the job list', () => {
  it('offers to create the first job', async () => {
    await renderJobs({ jobs: [] });
    expect(await screen.findByRole('button', { name: 'Create first job' })).toBeOnTheScreen();
  });

  it('flags a job that is over budget', async () => {
    await renderJobs({ jobs: [{ ...LAKESIDE_JOB, isOverBudget: true }] });
    const row = await screen.findByRole('button', { name: 'Lakeside' });
    expect(within(row).getByText('Over budget')).toBeOnTheScreen();
  });

  it.each([
    ['99.9', '99%'],
    ['100', '100%'],
    ['100.1', '101%'],
  ])('shows a budget share of %s as %s', (share, expected) => {
    expect(formatBudgetShare(share)).toBe(expected);
  });
});

describe("a job's page", () => {
  it('warns when committed spend will exceed the budget', async () => {
    const cost = { budget: '5000.00', actual: '4000.00', committed: '1250.00', remaining: '-250.00' };
    await renderJob({ performance: { ...LAKESIDE_PERFORMANCE, cost } });
    expect(screen.getByText('Committed spend will take this job $250.00 over budget.')).toBeOnTheScreen();
  });

  it('names a monthly labor total by its month', async () => {
    await renderJob({ transactions: [MONTHLY_LABOR] });
    expect(await screen.findByText('Labor for June 2026')).toBeOnTheScreen();
  });

  it('has no Edit without that action', async () => {
    await renderJob({ jobs: [{ ...LAKESIDE_JOB, allowedActions: [] }] });
    expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
  });
});

describe('the job form', () => {
  const renderForm = () =>
    renderScreen('NewJob', { entityId: US_ENTITY.id }, { setUp: server => registerJobHandlers(server) });

  it('shows the margin that the budgets plan', async () => {
    await renderForm();
    await screen.findByLabelText('Name');
    enterText('Revenue', '1000');
    enterText('Labor', '400');
    enterText('Materials', '350');
    expect(await screen.findByText('$250.00 | 25.0%')).toBeOnTheScreen();
  });

  it('drops a single cost total once costs are budgeted by kind', async () => {
    const { server } = await renderForm();
    await screen.findByLabelText('Name');
    enterText('Name', 'Hillside');
    enterText('Total cost', '900');
    enterText('Labor', '400');
    pressButton('Save');
    await waitFor(() => expect(server.getRequests('POST /orgs/:orgId/jobs')).toHaveLength(1));
    expect(server.getRequests('POST /orgs/:orgId/jobs')[0].body).toMatchObject({
      budgetLabor: '400',
      budgetCost: null,
    });
  });
});
