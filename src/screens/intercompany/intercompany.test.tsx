import { screen } from '@testing-library/react-native';
import { GERMAN_ENTITY, US_ENTITY } from '../../../dev/server/fixtures';
import { Refusal } from '../../../dev/server/InMemoryServer';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { Entity, IntercompanyMatching, UnmatchedIntercompanyPair } from '../../api/generated/api.schemas';

const PREVIEW_ROUTE = 'POST /orgs/:orgId/intercompany/transactions/preview';
const CORRECTION_ROUTE = 'POST /orgs/:orgId/intercompany/corrections';
const TWO_ENTITIES = { entities: [US_ENTITY, GERMAN_ENTITY] };

function createUnassignedPair(entity: Entity, amount: string): UnmatchedIntercompanyPair {
  const line = {
    id: `line-${entity.id}`,
    entity,
    entryId: `entry-${entity.id}`,
    entryLabel: 'JE-0007',
    date: '2026-03-05',
    accountName: 'Intercompany receivable',
    amount,
    isMatchedLater: false,
  };
  return {
    entity,
    isCounterpartyHidden: false,
    currency: entity.baseCurrency,
    difference: amount,
    lines: [line],
    lineCount: 1,
  };
}

function renderMatching(canCorrect: boolean) {
  const pairs = [createUnassignedPair(US_ENTITY, '1100.00'), createUnassignedPair(GERMAN_ENTITY, '-1000.00')];
  return renderScreen('IntercompanyMatching', undefined, {
    membership: TWO_ENTITIES,
    setUp: server => {
      server.on(
        'GET /orgs/:orgId/intercompany/matching',
        (): IntercompanyMatching => ({ date: '2026-03-31', pairs, canCorrect }),
      );
      server.on(`${CORRECTION_ROUTE}/preview`, () => ({ entries: [] }));
      server.on(CORRECTION_ROUTE, () => ({ entries: [] }));
    },
  });
}

it('asks for a second entity when the other one is archived', async () => {
  const entities = [US_ENTITY, { ...GERMAN_ENTITY, archivedOn: '2026-01-31' }];
  await renderScreen('NewIntercompanyTransaction', undefined, { membership: { entities } });
  expect(await screen.findByText('Intercompany needs two entities')).toBeOnTheScreen();
});

it('shows why the server would refuse a transaction before it is posted', async () => {
  const { server } = await renderScreen('NewIntercompanyTransaction', { kind: 'sale' }, { membership: TWO_ENTITIES });
  server.refuse(PREVIEW_ROUTE, new Refusal(409, { code: 'period_closed', message: 'March 2026 is closed.' }));
  enterText('Amount', '500');
  expect(await screen.findByText('March 2026 is closed.')).toBeOnTheScreen();
});

it("offers the other entity's opposite line as the pair", async () => {
  const { server } = await renderMatching(true);
  await screen.findAllByText('Match');
  pressButton(`Match JE-0007 of ${US_ENTITY.name}`);
  await screen.findByText('Pair lines');
  pressButton('Pair lines');
  await screen.findByText('JE-0007 is matched.');
  expect(server.getRequests(CORRECTION_ROUTE)[0].body).toMatchObject({ otherLineId: `line-${GERMAN_ENTITY.id}` });
});

it('hides Match from a member who cannot post', async () => {
  await renderMatching(false);
  await screen.findByText('$1,100.00 is not assigned to another entity');
  expect(screen.queryByText('Match')).toBeNull();
});
