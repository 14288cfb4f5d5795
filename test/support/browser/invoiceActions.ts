import type { Page } from '@playwright/test';
import { answerDialog, chooseOption, findText, openTab, pressButton } from './pageActions';

/** Starts on any dispatcher tab. It ends on the draft, if there is exactly one. */
export async function generateInvoicesForThisMonth(page: Page): Promise<void> {
  await openTab(page, 'Invoices');
  await pressButton(page, 'Generate invoices');
  await chooseOption(page, 'This month');
  await pressButton(page, 'Generate drafts');
}

/** Starts on any tab. `cardName` matches the text of a card in the list. */
export async function openInvoice(page: Page, cardName: RegExp): Promise<void> {
  await openTab(page, 'Invoices');
  await pressButton(page, cardName);
}

export async function issueInvoice(page: Page): Promise<void> {
  await pressButton(page, 'Issue invoice');
  await answerDialog(page, 'Issue');
  await findText(page, 'Issued').waitFor();
}

export async function markInvoicePaid(page: Page): Promise<void> {
  await pressButton(page, 'Mark paid');
  await answerDialog(page, 'Mark paid');
  await findText(page, 'Paid').waitFor();
}
