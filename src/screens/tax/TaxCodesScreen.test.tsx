import { fireEvent, screen } from '@testing-library/react-native';
import { US_ENTITY } from '../../../dev/server/fixtures';
import { getPage } from '../../../dev/server/pagination';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { TaxCode } from '../../api/generated/api.schemas';

const CREATE_ROUTE = 'POST /orgs/:orgId/tax-codes';
const UPDATE_ROUTE = 'PATCH /orgs/:orgId/tax-codes/:id';

const SALES_TAX: TaxCode = {
  id: 'tax-1',
  entityId: US_ENTITY.id,
  name: 'Sales tax',
  percent: '6.25',
  isInclusive: false,
  isRecoverable: false,
  active: true,
  version: 3,
};

function renderTaxCodes() {
  return renderScreen('TaxCodes', undefined, {
    setUp: server => {
      server.on('GET /orgs/:orgId/tax-codes', request => getPage([SALES_TAX], request));
      server.on(CREATE_ROUTE, () => SALES_TAX);
      server.on(UPDATE_ROUTE, () => SALES_TAX);
    },
  });
}

it('adds a tax code', async () => {
  const { server } = await renderTaxCodes();
  await screen.findByText('6.25%');
  pressButton('New tax code');
  await screen.findByLabelText('Name');
  enterText('Name', 'City tax');
  enterText('Rate', '8.875');
  pressButton('Add tax code');
  await screen.findByText('City tax was added.');
  expect(server.getRequests(CREATE_ROUTE)[0].body).toMatchObject({ name: 'City tax', percent: '8.875' });
});

it('archives a tax code at the version that was read', async () => {
  const { server } = await renderTaxCodes();
  fireEvent.press(await screen.findByText('Sales tax'));
  fireEvent(await screen.findByRole('switch', { name: 'Archived' }), 'valueChange', true);
  pressButton('Save');
  await screen.findByText('Sales tax was saved.');
  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ version: 3, name: 'Sales tax', active: false });
});
