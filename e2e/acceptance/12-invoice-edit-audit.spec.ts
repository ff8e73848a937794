import { expect, test } from '../support';
import { postInvoice } from '../support/invoices';
import { getButton } from '../support/journalEditor';

test("an edited invoice's history shows the values before and after", async ({
  page,
  organization,
  signIn,
  isPhone,
}) => {
  const invoice = await postInvoice(organization.admin, organization.entity, '1000');
  await signIn(await organization.addMember('accountant'), `/sales/invoices/${invoice.id}`);

  await getButton(page, 'Edit').click();
  if (isPhone) {
    await page.getByRole('button', { name: /^Installation/ }).click();
  }
  await page.getByLabel(isPhone ? 'Price' : 'Price, line 1', { exact: true }).fill('1200');
  if (isPhone) {
    await getButton(page, 'Done').click();
  }
  await getButton(page, 'Save changes').click();
  await getButton(page, 'History').click();

  const history = page.getByRole('dialog');
  await expect(history).toContainText('edited');
  await expect(history).toContainText(/Total\W*1,000\.00\W*1,200\.00/);
});
