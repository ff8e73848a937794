import { fireEvent, screen } from '@testing-library/react-native';
import { US_ENTITY } from '../../../dev/server/fixtures';
import { registerTimeHandlers } from '../../../dev/server/handlers/jobs';
import { Refusal, type InMemoryServer } from '../../../dev/server/InMemoryServer';
import { HIDDEN_RATE_RULE, LAKESIDE_JOB, LAKESIDE_TIME } from '../../../dev/server/jobFixtures';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { waitForRequestBody } from '../../../dev/testing/requests';

type TimeData = Parameters<typeof registerTimeHandlers>[1];

const CREATE_ROUTE = 'POST /orgs/:orgId/time';
const MONDAY = '2026-06-22';
const VISIBLE_RATE_RULE = { ...HIDDEN_RATE_RULE, canSetRate: true, defaultRate: '40.00' };
const NO_RATE_RULE = { ...HIDDEN_RATE_RULE, hasCostRate: false, canSetRate: true };

function createOptions(data: TimeData) {
  return {
    membership: { permissions: ['time.create' as const] },
    setUp: (server: InMemoryServer) => registerTimeHandlers(server, data),
  };
}

async function renderForm(data?: TimeData) {
  const app = await renderScreen('NewTimeEntry', { date: MONDAY, jobId: LAKESIDE_JOB.id }, createOptions(data));
  await screen.findByLabelText('Hours');
  return app;
}

describe('the timesheet', () => {
  it("lists the selected day's entries", async () => {
    const tuesdayTime = { ...LAKESIDE_TIME, id: 'time-2', date: '2026-06-23', note: 'Cable runs' };
    await renderScreen('Timesheet', { date: MONDAY }, createOptions({ entries: [LAKESIDE_TIME, tuesdayTime] }));
    await screen.findByText('Monday 22 June');
    expect(screen.queryByText(/Cable runs/)).not.toBeOnTheScreen();
    pressButton('Tuesday 23 June, 7.5 h');
    expect(await screen.findByText(/Cable runs/)).toBeOnTheScreen();
  });

  it('copies last week after a confirmation', async () => {
    const copyable = { entryCount: 1, hours: '7.5', entityIds: [US_ENTITY.id] };
    const { server } = await renderScreen(
      'Timesheet',
      { date: MONDAY },
      createOptions({ entries: [LAKESIDE_TIME], copyable }),
    );
    await screen.findByText('Monday 22 June');
    pressButton('Copy last week');
    await screen.findByText(/This adds 1 entry of 7.5 h/);
    pressButton('Copy');
    expect(await waitForRequestBody(server, 'POST /orgs/:orgId/timesheet/copy')).toMatchObject({ date: MONDAY });
  });

  it('offers no other person to an employee', async () => {
    await renderScreen('Timesheet', { date: MONDAY }, createOptions({}));
    await screen.findByText('No time this week');
    expect(screen.queryByRole('button', { name: /^Person/ })).not.toBeOnTheScreen();
  });
});

describe('the time form', () => {
  it('has no rate for a member who may not see their cost rate', async () => {
    await renderForm();
    expect(screen.queryByLabelText('Rate per hour')).not.toBeOnTheScreen();
  });

  it('requires a rate from a member without a cost rate', async () => {
    await renderForm({ rateRule: NO_RATE_RULE });
    enterText('Hours', '2');
    pressButton('Save');
    expect(await screen.findByText('Enter what an hour costs.')).toBeOnTheScreen();
  });

  it('leaves an unchanged cost rate to the server', async () => {
    const { server } = await renderForm({ rateRule: VISIBLE_RATE_RULE });
    enterText('Hours', '2');
    pressButton('Save');
    expect(await waitForRequestBody(server, CREATE_ROUTE)).toEqual({
      jobId: LAKESIDE_JOB.id,
      date: MONDAY,
      hours: '2',
      billable: true,
    });
  });

  it('sends an overridden rate', async () => {
    const { server } = await renderForm({ rateRule: VISIBLE_RATE_RULE });
    enterText('Hours', '2');
    enterText('Rate per hour', '60');
    pressButton('Save');
    expect(await waitForRequestBody(server, CREATE_ROUTE)).toMatchObject({ costRate: '60' });
  });

  it('sends the chosen class', async () => {
    const { server } = await renderForm();
    enterText('Hours', '2');
    pressButton(/^Class/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Repairs' }));
    pressButton('Save');
    expect(await waitForRequestBody(server, CREATE_ROUTE)).toMatchObject({ classId: 'repairs' });
  });

  it('refuses more than 24 hours on the device', async () => {
    await renderForm();
    enterText('Hours', '24.5');
    pressButton('Save');
    expect(await screen.findByText('A day has at most 24 hours.')).toBeOnTheScreen();
  });

  it('keeps the input when the server finds the day full', async () => {
    const { server } = await renderForm();
    const fieldErrors = { hours: 'That makes 26 hours on 22 Jun 2026.' };
    server.refuse(CREATE_ROUTE, new Refusal(422, { code: 'invalid', message: 'Check the hours.', fieldErrors }));
    enterText('Hours', '10');
    pressButton('Save');
    await screen.findByText(fieldErrors.hours);
    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('10');
  });

  it('sends time that was saved offline after reconnecting', async () => {
    const { server, setOnline } = await renderForm();
    await setOnline(false);
    enterText('Hours', '3');
    pressButton('Save');
    await screen.findByText('Waiting to send');
    await setOnline(true);
    expect(await waitForRequestBody(server, CREATE_ROUTE)).toMatchObject({ hours: '3' });
  });
});

it('a time entry says when a closed month moved its posting', async () => {
  const entry = { ...LAKESIDE_TIME, date: '2026-03-10', postingDate: '2026-05-01' };
  await renderScreen('TimeEntry', { id: entry.id }, createOptions({ entries: [entry] }));
  expect(await screen.findByText('March 2026 was closed, so the cost was posted on 1 May 2026.')).toBeOnTheScreen();
});
