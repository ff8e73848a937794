import { v4 as createUuid } from 'uuid';
import type {
  AuditEvent,
  AuditEventPage,
  AuditFilterOptions,
  AuditVerification,
  AuditVerificationStatus,
} from '../../../src/api/generated/api.schemas';
import type { InMemoryServer } from '../InMemoryServer';
import { getPage } from '../pagination';

export interface AuditData {
  events: AuditEvent[];
  verification?: AuditVerification;
}

export function createAuditEvent(fields: Partial<AuditEvent> = {}): AuditEvent {
  return {
    id: createUuid(),
    orgId: createUuid(),
    at: '2026-06-30T12:00:00Z',
    action: 'update',
    entityType: 'account',
    recordId: createUuid(),
    actorName: 'Ada Byron',
    predicate: 'edited account',
    recordName: '6200 Freight',
    changes: [],
    client: 'web',
    ...fields,
  };
}

/** Serves `data.events` unfiltered. Verify always finds them intact. */
export function registerAuditHandlers(server: InMemoryServer, data: AuditData): void {
  server.on('GET /orgs/:orgId/audit', (request): AuditEventPage => getPage(data.events, request));

  server.on('GET /orgs/:orgId/audit/records/:id', (request): AuditEventPage => {
    const events = data.events.filter(event => event.recordId === request.params.id);
    return getPage(events, request);
  });

  server.on(
    'GET /orgs/:orgId/audit/filters',
    (): AuditFilterOptions => ({
      members: [],
      recordTypes: [{ value: 'account', label: 'Account' }],
      actions: [{ value: 'void', label: 'Voided' }],
    }),
  );

  server.on('GET /orgs/:orgId/audit/verification', (): AuditVerificationStatus => ({ latest: data.verification }));

  server.on('POST /orgs/:orgId/audit/verify', (): AuditVerification => {
    const verifiedAt = new Date().toISOString();
    data.verification = { valid: true, eventCount: data.events.length, verifiedAt, problems: [] };
    return data.verification;
  });
}
