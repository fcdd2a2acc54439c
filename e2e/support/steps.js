export const getClientRow = (page, displayName = 'Maya Okafor') =>
  page.getByRole('button', { name: new RegExp(`^${displayName}`) });

export const getComposer = (page) => page.getByRole('textbox', { name: 'Message' });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Goes from Clients to Maya Okafor's tab `tabName`. */
export async function openClientTab(page, tabName) {
  await getClientRow(page).click();
  await openTab(page, tabName);
}

/** Fills and submits the open Invite client form. */
export async function submitInvitation(page, name, email) {
  await page.getByRole('textbox', { name: 'Client’s name' }).fill(name);
  await page.getByRole('textbox', { name: 'Client’s email' }).fill(email);
  await page.getByRole('button', { name: 'Create invitation' }).click();
}

export async function sendMessage(page, text) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send message' }).click();
}
