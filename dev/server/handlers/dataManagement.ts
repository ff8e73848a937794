import type { DataSummary, OrganizationDeletion, Profile } from '../../../src/api/generated/api.schemas';
import { FileResponse, findRecord, type InMemoryServer } from '../InMemoryServer';

const DELETION_DATE = '2027-02-09';

export const SUMMARY: DataSummary = {
  entityCount: 1,
  memberCount: 6,
  journalEntryCount: 4200,
  auditEventCount: 9100,
  attachmentCount: 86,
  attachmentByteCount: 12 * 1024 * 1024,
};

export function registerDataManagementHandlers(server: InMemoryServer, profile: Profile): void {
  const findMembership = (orgId: string) => findRecord(profile.memberships, item => item.orgId === orgId);

  server.on('GET /orgs/:orgId/data-summary', (): DataSummary => SUMMARY);
  server.on(
    'GET /orgs/:orgId/export',
    () =>
      new FileResponse(
        'ledgerspan-export-2027-01-10.zip',
        new Blob(['PK'], { type: 'application/zip', lastModified: 0 }),
      ),
  );
  server.on('DELETE /orgs/:orgId', ({ params }): OrganizationDeletion => {
    findMembership(params.orgId).deletionDate = DELETION_DATE;
    return { deletionDate: DELETION_DATE };
  });
  server.on('POST /orgs/:orgId/cancel-deletion', ({ params }) => {
    findMembership(params.orgId).deletionDate = null;
  });
  server.on('DELETE /me', () => undefined);
}
