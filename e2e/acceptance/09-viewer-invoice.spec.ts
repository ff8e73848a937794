import { expect, expectAccessible, test } from '../support';
import { postInvoice } from '../support/invoices';

test('a viewer has no edit control on an invoice', async ({ page, organization, signIn }) => {
  const invoice = await postInvoice(organization.admin, organization.entity, '1000');
  await signIn(await organization.addMember('viewer'), `/sales/invoices/${invoice.id}`);

  await expect(page.getByText('Installation')).toBeVisible();
  const editControls = /^(Edit|Post|Void|Delete|Duplicate|Create|Send|Add|Record|Write off|More)/;
  await expect(page.getByRole('button', { name: editControls })).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expectAccessible(page);
});
