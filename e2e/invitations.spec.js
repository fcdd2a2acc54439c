import { createClient, createUniqueEmail } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getClientRow, submitInvitation } from './support/steps';

async function createInvitation(page, email) {
  await page.getByRole('button', { name: 'Invite client' }).click();
  await submitInvitation(page, 'Noah Kim', email);
}

test('acceptance check 2: saving a name and an email creates a pending invitation with a 6-character code and a QR code', async ({
  page,
  phone,
  practitioner,
}) => {
  const email = createUniqueEmail();
  await phone.launchAs(practitioner);

  await createInvitation(page, email);

  await expect(page.getByRole('img', { name: 'Invitation QR code' })).toBeVisible();
  const [invitation] = (await practitioner.http.get('/invitations')).items;
  expect(invitation).toMatchObject({ inviteeEmail: email, status: 'pending', code: expect.stringMatching(/^\w{6}$/) });
  await expect(page.getByText(invitation.code)).toBeVisible();

  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: 'Pending invitations, 1' })).toBeVisible();
});

test('acceptance check 3: Accept makes the client appear on Clients and the invitation show as accepted', async ({
  page,
  phone,
  practitioner,
}) => {
  const client = await createClient();
  await client.invitePractitioner(practitioner.email);
  await phone.launchAs(practitioner);
  await page.getByRole('button', { name: 'Pending invitations' }).click();

  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getClientRow(page)).toBeVisible();
});

test('acceptance check 4: Accept on an invitation created 15 days ago shows "This invitation has expired."', async ({
  page,
  phone,
  practitioner,
}) => {
  const client = await createClient();
  await client.backdateByDays(15).invitePractitioner(practitioner.email);
  await phone.launchAs(practitioner);
  await page.getByRole('button', { name: 'Expired invitations' }).click();

  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByText('This invitation has expired.')).toBeVisible();
});

test('the email of a linked client cannot be invited again', async ({ page, phone, practitioner, client }) => {
  await phone.launchAs(practitioner);

  await createInvitation(page, client.email.toUpperCase());

  await expect(page.getByText('This person is already one of your clients.')).toBeVisible();
});

test('a revoked code no longer links the client', async ({ page, phone, practitioner }) => {
  const client = await createClient();
  const { code } = await practitioner.http.post('/invitations', {
    inviteeName: 'Noah Kim',
    inviteeEmail: client.email,
  });
  await phone.launchAs(practitioner);
  await page.getByRole('button', { name: 'Pending invitations' }).click();

  await page.getByRole('button', { name: 'Revoke' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();

  await expect(page.getByText('Revoked', { exact: true })).toBeVisible();
  await expect(client.redeemCode(code)).rejects.toThrow(/not_found|invitation_not_pending/);
});

test('scanning a client’s QR code adds the client', async ({ page, phone, practitioner }) => {
  const client = await createClient();
  const { code } = await client.invitePractitioner(practitioner.email);
  await phone.launchAs(practitioner);
  await page.getByRole('button', { name: 'Scan a client’s code' }).click();

  await phone.scanQrCode(`midweek://invite/${code}`);

  await expect(getClientRow(page)).toBeVisible();
});
