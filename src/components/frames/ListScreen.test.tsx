import { fireEvent, screen } from '@testing-library/react-native';
import Big from 'big.js';
import { useLayoutEffect, useState } from 'react';
import { ListScreen, Text, useListQuery, type Column } from '..';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { ApiError } from '../../api/ApiError';
import { useSearch } from '../../hooks/useSearch';
import { useSelection } from '../../hooks/useSelection';

interface Customer {
  name: string;
  balance: string;
}

type FetchPage = (request: { cursor?: string; term?: string }) => Promise<{ items: Customer[]; nextCursor?: string }>;

const ALDER = { name: 'Alder Clinics', balance: '9' };
const CORVO = { name: 'Corvo Logistics', balance: '100' };

const columns: Column<Customer>[] = [
  { key: 'name', title: 'Customer', slot: 'title', render: customer => customer.name },
  {
    key: 'balance',
    title: 'Balance',
    slot: 'amount',
    render: customer => customer.balance,
    getSortValue: customer => Big(customer.balance),
  },
];

function CustomerList({ fetchPage }: { fetchPage: FetchPage }) {
  const search = useSearch();
  const selection = useSelection();
  const [openKey, setOpenKey] = useState<string>();
  const query = useListQuery({
    queryKey: ['customers', search.term],
    fetchPage: cursor => fetchPage({ cursor, term: search.term }),
  });
  return (
    <ListScreen
      title="Customers"
      {...{ query, columns, search, selection }}
      footer={<Text>{selection.keys.size} selected</Text>}
      getKey={customer => customer.name}
      recordPane={{ openKey, onChange: setOpenKey, render: key => <Text>Record of {key}</Text> }}
      empty={{ icon: 'account-outline', title: 'No customers yet' }}
    />
  );
}

function CachedList({ error }: { error?: ApiError }) {
  const dataUpdatedAt = new Date().setHours(9, 41);
  const query = { data: [ALDER], error, fetchStatus: 'idle', dataUpdatedAt, refetch: jest.fn() } as const;
  return (
    <ListScreen
      title="Customers"
      query={query}
      columns={columns}
      getKey={customer => customer.name}
      empty={{ icon: 'account-outline', title: 'None' }}
    />
  );
}

/** Adds a customer on request, and reports the names whose rows had rendered when React committed that change. */
function GrowingList({ onCommit }: { onCommit: (renderedNames: string[]) => void }) {
  const [customers, setCustomers] = useState([ALDER]);
  const [renderedNames] = useState(new Set<string>());
  useLayoutEffect(() => onCommit([...renderedNames]), [customers, renderedNames, onCommit]);
  return (
    <ListScreen
      title="Customers"
      actions={[{ label: 'Add', icon: 'plus', onPress: () => setCustomers([ALDER, CORVO]) }]}
      query={{ data: customers, error: null, fetchStatus: 'idle', dataUpdatedAt: 0, refetch: jest.fn() }}
      columns={columns}
      getKey={customer => customer.name}
      renderItem={({ name }) => {
        renderedNames.add(name);
        return <Text>{name}</Text>;
      }}
      empty={{ icon: 'account-outline', title: 'None' }}
    />
  );
}

const SERVER_ERROR = new ApiError({ status: 500, code: 'internal', message: 'The server had a problem.' });

it('shows a skeleton while loading', () => {
  renderComponent(<CustomerList fetchPage={() => new Promise(() => {})} />);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('shows the empty state for a list without items', async () => {
  renderComponent(<CustomerList fetchPage={async () => ({ items: [] })} />);
  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
});

it('shows "No results" for a search without matches', async () => {
  renderComponent(<CustomerList fetchPage={async ({ term }) => ({ items: term ? [] : [ALDER] })} />);
  await screen.findByText('Alder Clinics');
  fireEvent.changeText(screen.getByLabelText('Search'), 'zinc');
  expect(await screen.findByText('Nothing matches “zinc”.')).toBeOnTheScreen();
});

it('loads the list on Retry after an error', async () => {
  const fetchPage = jest
    .fn()
    .mockRejectedValueOnce(SERVER_ERROR)
    .mockResolvedValue({ items: [ALDER] });
  renderComponent(<CustomerList fetchPage={fetchPage} />);
  await screen.findByText('The server had a problem.');
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Alder Clinics')).toBeOnTheScreen();
});

it('appends the next page at the end of the list', async () => {
  renderComponent(
    <CustomerList
      fetchPage={async ({ cursor }) => (cursor ? { items: [CORVO] } : { items: [ALDER], nextCursor: 'next' })}
    />,
  );
  expect(await screen.findByText('Corvo Logistics')).toBeOnTheScreen();
  expect(screen.getByText('Alder Clinics')).toBeOnTheScreen();
});

it('shows the time of cached data while offline', () => {
  renderComponent(<CachedList />, { isOnline: false });
  expect(screen.getByText("You're offline. Showing data from 09:41.")).toBeOnTheScreen();
});

it('says so when nothing is cached while offline', () => {
  renderComponent(<CustomerList fetchPage={() => new Promise(() => {})} />, { isOnline: false });
  expect(screen.getByText('Not available offline')).toBeOnTheScreen();
});

it('marks cached data as stale when its refresh fails', () => {
  renderComponent(<CachedList error={SERVER_ERROR} />);
  expect(screen.getByText('The server had a problem. Showing data from 09:41.')).toBeOnTheScreen();
});

it('hides cached data once access is refused', () => {
  renderComponent(<CachedList error={new ApiError({ status: 403, code: 'forbidden', message: 'Ask an Admin.' })} />);
  expect(screen.getByText("You don't have access")).toBeOnTheScreen();
  expect(screen.queryByText('Alder Clinics')).toBeNull();
});

it('sorts an amount column in descending order first', async () => {
  renderComponent(<CustomerList fetchPage={async () => ({ items: [ALDER, CORVO] })} />, { isWide: true });
  fireEvent.press(await screen.findByRole('button', { name: 'Sort by Balance' }));
  expect(screen.getByRole('button', { name: 'Sort by Balance, now descending' })).toBeOnTheScreen();
});

it('unchecks an item that leaves the list', async () => {
  renderComponent(<CustomerList fetchPage={async ({ term }) => ({ items: term ? [CORVO] : [ALDER] })} />);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Select Alder Clinics' }));
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Search'), 'Corvo');
  await screen.findByText('Corvo Logistics');
  expect(screen.getByText('0 selected')).toBeOnTheScreen();
});

it('opens a record beside the list on a wide screen', async () => {
  renderComponent(<CustomerList fetchPage={async () => ({ items: [ALDER] })} />, { isWide: true });
  fireEvent.press(await screen.findByText('Alder Clinics'));
  expect(screen.getByText('Record of Alder Clinics')).toBeOnTheScreen();
});

it('does not leave an added row to a background render', async () => {
  const onCommit = jest.fn();
  renderComponent(<GrowingList onCommit={onCommit} />);
  await screen.findByText('Alder Clinics');

  fireEvent.press(screen.getByRole('button', { name: 'Add' }));

  expect(onCommit).toHaveBeenLastCalledWith(['Alder Clinics', 'Corvo Logistics']);
});
