import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { createMembership, US_ENTITY } from '../../dev/server/fixtures';
import { pressButton } from '../../dev/testing/actions';
import { renderApp, renderScreen } from '../../dev/testing/renderApp';
import { DesignSystemProvider, Text } from '../components';
import { useSessionStore } from '../store/sessionStore';
import { ErrorBoundary } from './ErrorBoundary';
import { createLinking, getRoutePath } from './linking';
import type { MenuEntry, TabId } from './menu';
import { ROUTE_NAMES, ROUTES } from './routes';
import { loadScreen } from './screenLoader';
import { getVisibleRoute } from './sections';
import { buildVisibleMenu } from './visibleMenu';

describe('URLs', () => {
  it("leaves the API's paths to the API", () => {
    const apiPrefixes = Object.keys(require('../../server/openapi.json').paths).map(path => path.split('/')[1]);
    expect(ROUTE_NAMES.filter(name => apiPrefixes.includes(ROUTES[name].path.split('/')[0]))).toEqual([]);
  });

  it.each(ROUTE_NAMES.filter(name => name !== 'NotFound'))('leads from the URL of %s back to it', name => {
    const { path, requiredParams = [] } = ROUTES[name];
    const paramNames = [...[...path.matchAll(/:(\w+)/g)].map(([, paramName]) => paramName), ...requiredParams];
    const params = { ...Object.fromEntries(paramNames.map(paramName => [paramName, 'a/b c'])), search: 'R&D 100%' };
    const state = createLinking(['CommandCenter']).getStateFromPath?.(getRoutePath(name, params));
    expect(state && getVisibleRoute(state)).toMatchObject({ name, params });
  });

  it('shows the not-found screen for an unknown path', async () => {
    await renderApp({ path: '/no/such/page' });
    expect(await screen.findByText("This page doesn't exist")).toBeOnTheScreen();
  });

  it('shows the not-found screen for a URL that lacks a required parameter', async () => {
    await renderApp({ path: '/insights/account' });
    expect(await screen.findByText("This page doesn't exist")).toBeOnTheScreen();
  });

  it("goes back to a linked record's list", async () => {
    await renderScreen('EditEntity', { entityId: US_ENTITY.id });
    pressButton('Close');
    expect(await screen.findByRole('heading', { name: 'Entities' })).toBeOnTheScreen();
  });

  it('opens a link in the organization that it names', async () => {
    const memberships = [createMembership({ permissions: [] }), createMembership({ orgId: 'org-2' })];
    await loadScreen(ROUTES.Entities.load);
    await renderApp({ path: '/entities?org=org-2', profile: { memberships } });
    expect(await screen.findByRole('heading', { name: 'Entities' })).toBeOnTheScreen();
    expect(useSessionStore.getState().orgId).toBe('org-2');
  });

  it('refuses a screen that the role lacks', async () => {
    await renderScreen('Entities', undefined, { membership: { permissions: [] } });
    expect(screen.getByText("You don't have access")).toBeOnTheScreen();
  });
});

describe('menu', () => {
  const createLink = (tab: TabId): MenuEntry => ({ label: tab, icon: 'domain', route: 'Profile', tab });

  it('hides a group whose links the member cannot open', () => {
    const links = [{ label: 'Entities', icon: 'domain', route: 'Entities' } as const];
    expect(buildVisibleMenu([{ label: 'Admin', icon: 'domain', links }], []).entries).toEqual([]);
  });

  it('shows Time only when fewer than five tabs precede it', () => {
    const getTabIds = (tabs: TabId[]) => buildVisibleMenu(tabs.map(createLink), []).tabs.map(({ id }) => id);
    expect(getTabIds(['home', 'spend', 'time'])).toContain('time');
    expect(getTabIds(['home', 'approvals', 'spend', 'books', 'reports', 'time'])).not.toContain('time');
  });

  it('opens the hub from the Books tab', () => {
    expect(buildVisibleMenu([createLink('books')], []).tabs[0].route).toBe('BooksHub');
  });

  it('collapses an expanded group at the next navigation', async () => {
    await renderScreen('Entities', undefined, { isWide: true });
    pressButton('Sales');
    expect(screen.getByRole('button', { name: 'Sales' })).toBeExpanded();
    fireEvent.press(screen.getByLabelText(/^Profile and organizations/));
    await screen.findByRole('heading', { name: 'Profile' });
    expect(screen.getByRole('button', { name: 'Sales' })).toBeCollapsed();
  });

  it('asks before the sidebar leaves a changed form', async () => {
    await renderScreen('NewEntity', undefined, { isWide: true });
    await userEvent.paste(screen.getByLabelText('Legal name'), 'Northgate Ltd');
    fireEvent.press(screen.getByLabelText(/^Profile and organizations/));
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('renders a crashed screen again on request', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function UnstableScreen() {
    if (shouldThrow) {
      throw new Error('Render failed.');
    }
    return <Text>Recovered</Text>;
  }
  render(<UnstableScreen />, {
    wrapper: ({ children }) => (
      <DesignSystemProvider>
        <ErrorBoundary>{children}</ErrorBoundary>
      </DesignSystemProvider>
    ),
  });
  shouldThrow = false;
  pressButton('Try again');
  consoleError.mockRestore();
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
