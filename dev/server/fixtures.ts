import { Permission, type Entity, type Membership, type Profile } from '../../src/api/generated/api.schemas';

export const ORG_ID = '00000000-0000-4000-8000-000000000001';

export const US_ENTITY: Entity = {
  id: '00000000-0000-4000-8000-000000000011',
  name: 'Northgate Inc.',
  baseCurrency: 'USD',
  country: 'US',
  fiscalStartMonth: 1,
  timeZone: 'America/New_York',
  version: 1,
};

export const GERMAN_ENTITY: Entity = {
  id: '00000000-0000-4000-8000-000000000012',
  name: 'Northgate GmbH',
  baseCurrency: 'EUR',
  country: 'DE',
  fiscalStartMonth: 4,
  timeZone: 'Europe/Berlin',
  version: 1,
};

/** An Admin of "Northgate Group", which has one entity. */
export function createMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    orgId: ORG_ID,
    organizationName: 'Northgate Group',
    role: 'admin',
    roleName: 'Admin',
    isOwner: true,
    permissions: Object.values(Permission),
    entities: [US_ENTITY],
    hasPartialScope: false,
    hasAllEntities: true,
    accessFingerprint: 'initial',
    groupCurrency: 'USD',
    groupFiscalStartMonth: 1,
    ...overrides,
  };
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: '00000000-0000-4000-8000-000000000021',
    email: 'maya@northgate.example',
    name: 'Maya Okafor',
    dateFormat: 'day_month_name',
    numberFormat: 'comma_point',
    memberships: [createMembership()],
    invitations: [],
    ...overrides,
  };
}
