import { addDays, subDays } from 'date-fns';
import { toIsoDate } from '../../src/utils/dates';
import { expect, expectAccessible, test } from '../support';
import { postInvoice } from '../support/invoices';

test('a promised date brings an overdue invoice into the cash projection', async ({ page, organization, signIn }) => {
  await postInvoice(organization.admin, organization.entity, '1200', { date: toIsoDate(subDays(new Date(), 75)) });
  await signIn(organization.admin, '/sales/collections');
  await expect(page.getByText('Medium priority')).toBeVisible();
  await expectAccessible(page);

  await page.getByText('Alder Clinics').click();
  await page.getByRole('button', { name: 'Log reminder' }).click();
  const sheet = page.getByRole('dialog', { name: 'Log reminder' });
  await sheet.getByRole('textbox', { name: 'Note' }).fill('In the next payment run');
  await sheet.getByRole('textbox', { name: /Promised date/ }).fill(toIsoDate(addDays(new Date(), 10)));
  await sheet.getByRole('button', { name: 'Save reminder' }).click();
  await expect(page.getByText(/^Reminded, promised for/)).toBeVisible();
  await expectAccessible(page);

  await page.goto('/reports/cash-projection');
  await page.getByText(/^Week 2, from/).click();
  await expect(page.getByText('Alder Clinics · INV-0001')).toBeVisible();
});
