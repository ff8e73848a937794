import type { Entity, NewEntity } from '../../src/api/generated/api.schemas';
import { addMember, type ApiMember, createOrganization } from '../api/organizations';
import type { BackendUrls } from '../stack/backend';
import type { EntityProfile } from './catalog';
import { type DemoContext, type DemoEntity, IdsByCode } from './context';
import { ENTITY_PROFILES } from './entityProfiles';
import { DEMO_MEMBERS } from './members';
import { Random } from './random';

export const ORGANIZATION_NAME = 'Northgate Group';

const RANDOM_SEED = 20_240_917;
const APPROVER_LIMIT = '2000.00';

export function createEntity(admin: ApiMember, profile: EntityProfile): Promise<Entity> {
  const { name, baseCurrency, country, timeZone, fiscalStartMonth } = profile;
  return admin.api.post<Entity, NewEntity>('/entities', { name, baseCurrency, country, timeZone, fiscalStartMonth });
}

async function createEntities(admin: ApiMember): Promise<DemoEntity[]> {
  const entities: DemoEntity[] = [];
  for (const profile of ENTITY_PROFILES) {
    entities.push({
      ...(await createEntity(admin, profile)),
      profile,
      random: new Random(RANDOM_SEED + entities.length),
      accounts: new IdsByCode('account'),
      customers: new IdsByCode('customer'),
      vendors: new IdsByCode('vendor'),
      jobs: new IdsByCode('job'),
      products: new IdsByCode('product'),
      classes: new IdsByCode('class'),
      bankAccounts: new IdsByCode('bank account'),
    });
  }
  return entities;
}

/** Creates the organization, its entities and its members, which every step needs. */
export async function createDemoContext(urls: BackendUrls): Promise<DemoContext> {
  const [owner, ...invitees] = DEMO_MEMBERS;
  const admin = await createOrganization(urls, ORGANIZATION_NAME, owner);
  const entities = await createEntities(admin);
  const members = { admin } as DemoContext['members'];
  for (const invitee of invitees) {
    const { role } = invitee;
    const approvalLimit = role === 'approver' ? APPROVER_LIMIT : undefined;
    members[role] = await addMember(urls, admin, invitee, { role, approvalLimit });
  }
  return { urls, today: new Date(), members, entities };
}
