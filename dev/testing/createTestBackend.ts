import type { Membership, Profile } from '../../src/api/generated/api.schemas';
import { httpClient } from '../../src/api/httpClient';
import { createMembership, createProfile } from '../server/fixtures';
import { registerAuthHandlers } from '../server/handlers/auth';
import { registerHomeHandlers } from '../server/handlers/insights';
import { registerNotificationHandlers } from '../server/handlers/notifications';
import { registerOrganizationHandlers } from '../server/handlers/organizations';
import { registerCommandCenterHandler } from '../server/handlers/reports';
import { registerSpendSummaryHandler } from '../server/handlers/spend';
import { InMemoryServer } from '../server/InMemoryServer';
import { createInMemoryServices } from '../services/inMemoryServices';

export interface TestBackendOptions {
  /** Changes the default membership: an Admin with every permission and one USD entity. */
  membership?: Partial<Membership>;
  profile?: Partial<Profile>;
}

/** Connects the app's HTTP client to a new in-memory server that answers what the shell and the home screen request. */
export function createTestBackend(options: TestBackendOptions = {}) {
  const server = new InMemoryServer();
  const initialProfile = createProfile({ memberships: [createMembership(options.membership)], ...options.profile });
  // The handlers change the profile, so it must not share objects with the fixtures.
  const profile: Profile = JSON.parse(JSON.stringify(initialProfile));
  const auth = registerAuthHandlers(server);
  registerOrganizationHandlers(server, profile);
  registerCommandCenterHandler(server);
  registerHomeHandlers(server);
  registerNotificationHandlers(server);
  registerSpendSummaryHandler(server);
  httpClient.defaults.adapter = server.adapter;
  return { server, profile, auth, services: createInMemoryServices() };
}

export type TestBackend = ReturnType<typeof createTestBackend>;
