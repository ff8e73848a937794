import type { SpendRequestPage } from '../../src/api/generated/api.schemas';
import { expect, expectAccessible, test } from '../support';
import { getButton } from '../support/journalEditor';
import { scanDrawnReceipt } from '../support/receiptScan';

test('a scanned receipt of 300 is approved within a limit of 500', async ({
  page,
  organization,
  signIn,
  openPageAs,
}) => {
  const employee = await organization.addMember('employee');
  const approver = await organization.addMember('approver', { approvalLimit: '500' });
  await signIn(employee);

  await scanDrawnReceipt(page);

  await expect(page.getByLabel('Total', { exact: true })).toHaveValue('300.00');
  await expect(page.getByText(`Goes to ${approver.name}`)).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Submit').click();

  await expect(page.getByRole('heading', { name: 'Expense SR-0001' })).toBeVisible();

  const inbox = await openPageAs(approver, '/approvals');
  await inbox.getByText('Receipt matches').click();
  await expect(inbox.getByRole('heading', { name: 'Expense SR-0001' })).toBeVisible();
  await getButton(inbox, 'Approve').last().click();
  await getButton(inbox.getByRole('dialog'), 'Approve').click();

  await expect(inbox.getByText('SR-0001 was approved')).toBeVisible();
  await expect(page.getByText('Approved', { exact: true }).filter({ visible: true }).first()).toBeVisible();
  const { items } = await employee.api.get<SpendRequestPage>('/spend', { entity: organization.entity.id });
  expect(items).toMatchObject([{ status: 'approved', amount: '300.00', vendorName: 'Harbor Office Supply' }]);
});
