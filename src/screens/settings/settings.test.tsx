import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../dev/server/InMemoryServer';
import { EMPLOYEE_PERMISSIONS } from '../../../dev/server/spendFixtures';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { UnlockResult } from '../../services/types';
import { useAppLockStore } from '../../store/appLock';
import { formatMoney } from '../../utils/money';

function chooseOption(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

describe('the list', () => {
  it("hides the organization's settings from an employee", async () => {
    await renderScreen('Settings', undefined, { membership: { permissions: EMPLOYEE_PERMISSIONS } });
    expect(screen.getByText('App lock')).toBeOnTheScreen();
    expect(screen.queryByText('Organization')).toBeNull();
  });

  it('renames the organization', async () => {
    await renderScreen('Settings');
    pressButton(/^Name/);
    await screen.findByLabelText('Organization name');
    enterText('Organization name', 'Orchard Group');
    pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Orchard Group' })).toBeOnTheScreen();
  });
});

describe('formats', () => {
  it('applies a saved number format', async () => {
    await renderScreen('Formats');
    chooseOption('1.234.567,89');
    await waitFor(() => expect(formatMoney('1234.5', 'EUR')).toBe('€1.234,50'));
  });

  it('takes back a choice that the server refuses', async () => {
    const { server } = await renderScreen('Formats');
    server.refuse('PATCH /me', new Refusal(409, { code: 'conflict', message: 'Not now.' }));
    chooseOption('1.234.567,89');
    await screen.findByText('Not now.');
    expect(screen.getByRole('radio', { name: '1,234,567.89' })).toBeChecked();
  });

  it('disables the choices without a connection', async () => {
    const { setOnline } = await renderScreen('Formats');
    await setOnline(false);
    expect(screen.getByRole('radio', { name: '1.234.567,89' })).toBeDisabled();
  });
});

describe('app lock', () => {
  const getSwitch = () => screen.getByLabelText('Lock the app');

  async function turnLockOn(result: UnlockResult = 'unlocked') {
    const app = await renderScreen('AppLock');
    app.services.deviceUnlock.result = result;
    fireEvent(getSwitch(), 'valueChange', true);
    await screen.findByText(result === 'unlocked' ? 'Immediately' : /device's settings/);
    return { ...app, getTimeout: () => useAppLockStore.getState().timeoutsByUser[app.profile.id] };
  }

  it('stays off on a device without a screen lock', async () => {
    const { getTimeout } = await turnLockOn('unavailable');
    expect(getTimeout()).toBeUndefined();
  });

  it('stores the chosen timeout', async () => {
    const { getTimeout } = await turnLockOn();
    chooseOption('After 15 minutes');
    await waitFor(() => expect(getTimeout()).toBe(900));
  });

  it('stays on after a failed unlock', async () => {
    const { services, getTimeout } = await turnLockOn();
    services.deviceUnlock.result = 'failed';
    fireEvent(getSwitch(), 'valueChange', false);
    await screen.findByText(/nothing was changed/);
    expect(getTimeout()).toBe(60);
  });

  it('turns off on a device that has lost its screen lock', async () => {
    const { services, getTimeout } = await turnLockOn();
    services.deviceUnlock.result = 'unavailable';
    fireEvent(getSwitch(), 'valueChange', false);
    await waitFor(() => expect(getTimeout()).toBeUndefined());
  });
});
