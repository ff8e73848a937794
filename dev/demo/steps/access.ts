import { addDays, endOfMonth, format } from 'date-fns';
import type {
  AccessReview,
  Member,
  MemberChanges,
  NewAccessReviewSignOff,
  NewInvitation,
  NewRole,
  PostingRuleChanges,
  Role,
} from '../../../src/api/generated/api.schemas';
import { addMember, type ApiMember } from '../../api/organizations';
import type { DemoContext } from '../context';

const BILLING_CLERK: NewRole = {
  name: 'Billing clerk',
  description: 'Bills customers and keeps their records, without seeing the financial statements.',
  permissions: [
    'parties.view',
    'parties.create',
    'parties.edit',
    'currencies.view',
    'invoices.view',
    'invoices.create',
    'invoices.edit',
    'invoices.post',
  ],
};

async function setManager(admin: ApiMember, member: ApiMember, manager: ApiMember): Promise<void> {
  const path = `/members/${member.userId}`;
  const { version } = await admin.api.get<Member>(path);
  await admin.api.patch<Member, MemberChanges>(path, { version, managerId: manager.userId });
}

export async function loadManagers({ members }: DemoContext): Promise<void> {
  const { admin, accountant, staff, approver, employee } = members;
  await setManager(admin, employee, approver);
  await setManager(admin, staff, approver);
  await setManager(admin, approver, admin);
  await setManager(admin, accountant, admin);
}

/** Runs after the books are loaded, because the second-person rule would refuse the demo's larger journals. */
export async function loadAccessControls({ urls, today, members: { admin }, entities }: DemoContext): Promise<void> {
  const [usEntity, germanEntity, britishEntity] = entities;
  const role = await admin.api.post<Role, NewRole>('/roles', BILLING_CLERK);
  const clerk = { name: 'Amara Diallo', email: 'amara.diallo@northgate.example' };
  await addMember(urls, admin, clerk, { role: role.id, hasAllEntities: false, entityIds: [usEntity.id] });

  const outsideAccountant = { name: 'Lena Vogt', email: 'lena.vogt@vogt-partner.example' };
  const endDate = format(endOfMonth(addDays(today, 60)), 'yyyy-MM-dd');
  const grant = { role: 'accountant', hasAllEntities: false, entityIds: [germanEntity.id], endDate };
  await addMember(urls, admin, outsideAccountant, grant);

  const invitation = { email: 'tom.ashby@northgate.example', role: 'employee', entityIds: [britishEntity.id] };
  await admin.api.post<unknown, NewInvitation>('/invitations', invitation);

  const rule = { version: 1, secondPersonThreshold: '50000.00' };
  await admin.api.patch<unknown, PostingRuleChanges>(`/posting-rules/${usEntity.id}`, rule);

  const { date, version } = await admin.api.get<AccessReview>('/access-review');
  const note = 'Quarterly review. Outside access ends after the year-end audit.';
  await admin.api.post<unknown, NewAccessReviewSignOff>('/access-review/sign-offs', { date, version, note });
}
