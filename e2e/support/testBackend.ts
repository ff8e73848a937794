import { getBackendUrls } from '../../dev/stack/backend';
import { readTestPorts } from '../../dev/stack/ports';

export const TEST_PORTS = readTestPorts();
export const TEST_URLS = getBackendUrls(TEST_PORTS);

/** Named after the port, so that checkouts with different values of E2E_BASE_PORT can run at once. */
export const TEST_DATABASE_NAME = `ledgerspan_e2e_${TEST_PORTS.api.number}`;
