import type { Page } from '@playwright/test';
import { answerDialog, chooseOption, findText, openTab, pressButton } from './pageActions';

/** Starts on any dispatcher tab. */
export async function openCompanyInvoices(page: Page, kind: 'Driver' | 'Client'): Promise<void> {
  await openTab(page, 'Money');
  await pressButton(page, new RegExp(`^${kind} invoices`));
}

/** Starts on any dispatcher tab. It ends on the driver's draft, if there is exactly one. */
export async function generateInvoicesForThisMonth(page: Page): Promise<void> {
  await openCompanyInvoices(page, 'Driver');
  await pressButton(page, 'Generate invoices');
  await chooseOption(page, 'This month');
  await pressButton(page, 'Generate drafts');
}

export async function issueInvoice(page: Page): Promise<void> {
  await pressButton(page, 'Issue invoice');
  await pressButton(page, 'Issue');
  await findText(page, 'Invoice issued').waitFor();
}

export async function markInvoicePaid(page: Page): Promise<void> {
  await pressButton(page, 'Mark paid');
  await answerDialog(page, 'Mark paid');
  await findText(page, 'Marked as paid').waitFor();
}
