import { waitFor } from '@testing-library/react-native';
import type { InMemoryServer, Route } from '../server/InMemoryServer';

/** Waits until `route` has received exactly one request, and returns its body. */
export async function waitForRequestBody(server: InMemoryServer, route: Route) {
  await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
  return server.getRequests(route)[0].body;
}
