import { screen } from '@testing-library/react-native';
import { US_ENTITY } from '../../../dev/server/fixtures';
import type { InMemoryServer } from '../../../dev/server/InMemoryServer';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { Form1099Readiness } from '../../api/generated/api.schemas';

const READINESS: Form1099Readiness = {
  threshold: { year: 2027, amount: '2000.00', isConfirmed: false },
  excludedEntityNames: [],
  payees: [
    {
      partyId: 'party-theo',
      entityId: US_ENTITY.id,
      name: 'Theo Lindqvist',
      amount: '4300.00',
      excludedAmount: '0.00',
      isReportable: true,
      isTaxIdMissing: true,
      isAddressMissing: true,
    },
  ],
};

const setUp = (server: InMemoryServer) => server.on('GET /orgs/:orgId/1099/readiness', () => READINESS);

describe('1099 readiness', () => {
  it('flags a missing tax ID and address', async () => {
    await renderScreen('Form1099', undefined, { setUp });
    expect(await screen.findByText('No tax ID or address')).toBeOnTheScreen();
  });

  it('warns of an unconfirmed threshold', async () => {
    await renderScreen('Form1099', undefined, { setUp });
    expect(await screen.findByText(/The 2027 threshold is not confirmed/)).toBeOnTheScreen();
  });

  it('offers no export without the tax ID permission', async () => {
    await renderScreen('Form1099', undefined, { setUp, membership: { permissions: ['bills.view', 'reports.export'] } });
    await screen.findByText('Theo Lindqvist');
    expect(screen.queryByRole('button', { name: 'Export with tax IDs' })).not.toBeOnTheScreen();
  });
});
