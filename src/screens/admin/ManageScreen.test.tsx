import { screen } from '@testing-library/react-native';
import { AppError } from '@/domain';
import { queryMembers } from '@/src/store/queries/organizationQueries';
import { buildMembership, buildOrganization } from '@/test/support/builders';
import type { DocumentsByCollection } from '@/test/support/fakes/createMemoryDatabase';
import { buildFailedEmail, buildInvite } from '@/test/support/organizationBuilders';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

async function openManage(documents: DocumentsByCollection = {}) {
  const { services } = await renderApp({ signedInAs: MEMBERS.dispatcher, documents });
  await pressControl('Manage', 'tab');
  return services;
}

describe('clients', () => {
  test('a long list can be searched', async () => {
    const organizations = Array.from({ length: 8 }, (_, index) =>
      buildOrganization({ id: `client-${index}`, kind: 'client', name: `Autohaus ${index}` }),
    );
    await openManage({ organizations });

    await fillField('Search clients', 'belvoie');

    expect(screen.getAllByText(/Belvoie|Autohaus/)).toHaveLength(1);
  });

  test('a new client starts with the company’s time zone', async () => {
    const { functions } = await openManage();
    await pressControl('Add client');
    await fillField('Company name', 'Autohaus Lindner');

    await pressControl('Create client');

    expect(functions.call).toHaveBeenCalledWith(
      'createClientOrganization',
      expect.objectContaining({ logisticsOrgId: 'logistics-org', timeZone: 'Europe/Brussels' }),
    );
  });

  test('a repeated client name is queried before anything is created', async () => {
    const { functions } = await openManage();
    await pressControl('Add client');
    await fillField('Company name', 'belvoie  RENTAL');

    await pressControl('Create client');

    expect(await screen.findByText('You already have Belvoie Rental')).toBeOnTheScreen();
    expect(functions.call).not.toHaveBeenCalled();
  });

  test('after a declined name, closing the form still asks before discarding it', async () => {
    await openManage();
    await pressControl('Add client');
    await fillField('Company name', 'Belvoie Rental');
    await pressControl('Create client');
    await pressControl('Go back');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a client can be archived', async () => {
    const { functions } = await openManage();
    await pressControl(/^Belvoie Rental/);
    await pressControl('Edit details');
    await pressControl('Archive client');

    await pressControl('Archive');

    expect(functions.call).toHaveBeenCalledWith('archiveClient', {
      organizationId: 'client-org',
      isArchived: true,
    });
  });

  test('archived clients are listed only on request', async () => {
    const archivedClient = buildOrganization({
      id: 'old',
      kind: 'client',
      name: 'Autohaus',
      archivedAt: 1,
    });
    await openManage({ organizations: [archivedClient] });
    expect(screen.queryByText('Autohaus')).toBeNull();

    await pressControl('Show 1 archived client');

    expect(screen.getByText('Autohaus')).toBeOnTheScreen();
  });

  test('a client can be renamed', async () => {
    const { functions } = await openManage();
    await pressControl(/^Belvoie Rental/);
    await pressControl('Edit details');
    await fillField('Company name', 'Belvoie Mobility');

    await pressControl('Save changes');

    expect(functions.call).toHaveBeenCalledWith(
      'updateOrganization',
      expect.objectContaining({ id: 'client-org', name: 'Belvoie Mobility' }),
    );
  });
});

test('an undelivered email can be sent again', async () => {
  const { functions } = await openManage({ emailLogs: [buildFailedEmail()] });

  await pressControl('Send again to hugo@belvoie.example');

  expect(functions.call).toHaveBeenCalledWith('resendEmail', { emailId: 'email-1' });
});

describe('the company details', () => {
  async function openDetails() {
    const services = await openManage();
    await pressControl(/Company details$/);
    return services;
  }

  test('save the distance unit', async () => {
    const { functions } = await openDetails();
    await pressControl('Miles', 'radio');

    await pressControl('Save changes');

    expect(functions.call.mock.lastCall[1]).toMatchObject({ distanceUnit: 'mi' });
  });

  test('keep both the user’s edit and a colleague’s after a conflict', async () => {
    const { database, functions } = await openDetails();
    await fillField('Company name', 'Nordvia Convoy');
    const organizations = [buildOrganization({ taxId: 'BE0999999922', revision: 1 })];
    await runInAct(() => database.storeDocuments({ organizations }));
    functions.call.mockRejectedValueOnce(new AppError('revision_conflict', 'Revision 1.'));
    await pressControl('Save changes');

    await pressControl('Save my changes');

    expect(functions.call.mock.lastCall[1]).toMatchObject({
      name: 'Nordvia Convoy',
      taxId: 'BE0999999922',
      expectedRevision: 1,
    });
  });
});

describe('members', () => {
  async function openMember(member = MEMBERS.driver) {
    const services = await openManage({ memberships: [member] });
    await pressControl('Members');
    await pressControl(member.fullName);
    return services;
  }

  test('the driver count excludes invites', async () => {
    await openManage({ memberships: [MEMBERS.driver, buildInvite()] });

    expect(await screen.findByRole('button', { name: 'Drivers: 1' })).toBeOnTheScreen();
  });

  test('a list that reaches its limit says that it is cut', async () => {
    const { limit } = queryMembers(buildOrganization());
    const memberships = Array.from({ length: limit }, (_, index) =>
      buildMembership({ userId: `driver-${index}` }),
    );
    await openManage({ memberships });

    await pressControl('Members');

    expect(await screen.findByText('Not all members are shown')).toBeOnTheScreen();
  });

  test('search ignores accents', async () => {
    await openManage({ memberships: [buildMembership({ fullName: 'Łukasz Wójcik' })] });
    await pressControl('Members');

    await fillField('Search name or email', 'lukasz woj');

    expect(screen.getByText('Łukasz Wójcik')).toBeOnTheScreen();
    expect(screen.queryByText('Nadia Benali')).toBeNull();
  });

  test('a promoted driver keeps driving', async () => {
    const { functions } = await openMember();
    await pressControl(/^Dispatcher/, 'radio');

    await pressControl('Save role');

    expect(functions.call).toHaveBeenCalledWith(
      'updateMember',
      expect.objectContaining({ membershipId: MEMBERS.driver.id, role: 'admin', canDrive: true }),
    );
  });

  test('turning off driving warns that missions are released', async () => {
    await openMember(buildMembership({ role: 'admin', canDrive: true }));
    await pressControl('Also drives', 'switch');

    await pressControl('Save role');

    expect(await screen.findByText(/missions go back to Requested/)).toBeOnTheScreen();
  });

  test('a cancelled removal removes nobody', async () => {
    const { functions } = await openMember();
    await pressControl('Remove member');

    await pressControl('Cancel');

    expect(functions.call).not.toHaveBeenCalled();
  });

  test('the last dispatcher is told why they cannot leave', async () => {
    const { functions } = await openMember(MEMBERS.dispatcher);
    functions.call.mockRejectedValue(new AppError('last_admin', 'Refused.'));
    await pressControl('Leave organization');

    await pressControl('Leave');

    expect(await screen.findByText(/Make someone else a dispatcher/)).toBeOnTheScreen();
  });

  test('a pending invite’s code can be shared', async () => {
    const { sharing } = await openMember(buildInvite());

    await pressControl('Share code');

    expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('7KQ4-M2XD'));
  });

  test('an expired invite can be resent', async () => {
    const { functions } = await openMember(buildInvite({ inviteExpiresAt: Date.now() - 1 }));

    await pressControl('Send again');

    expect(functions.call).toHaveBeenCalledWith('resendInvite', {
      inviteId: 'invite-1',
      commandId: expect.any(String),
    });
  });

  test('an invite whose email failed says so', async () => {
    await openMember(buildInvite({ hasEmailFailed: true }));

    expect(await screen.findByText('The email wasn’t delivered')).toBeOnTheScreen();
  });

  test('an invite can be revoked', async () => {
    const { functions } = await openMember(buildInvite());
    await pressControl('Revoke');

    await pressControl('Revoke invite');

    expect(functions.call).toHaveBeenCalledWith('revokeInvite', { inviteId: 'invite-1' });
  });
});

describe('inviting', () => {
  async function fillAddresses(text: string) {
    const services = await openManage();
    services.functions.call.mockResolvedValue({ invites: [buildInvite()], memberEmails: [] });
    await pressControl('Invite people');
    await fillField('Email addresses', text);
    return services;
  }

  test('sends the pasted addresses, as drivers by default', async () => {
    const { functions } = await fillAddresses('Ana Díaz <Ana@x.be>; bo@y.nl');

    await pressControl('Send invites');

    expect(functions.call).toHaveBeenCalledWith('inviteMembers', {
      organizationId: 'logistics-org',
      emails: ['ana@x.be', 'bo@y.nl'],
      role: 'driver',
      commandId: expect.any(String),
    });
  });

  test('shows the codes afterwards', async () => {
    await fillAddresses('matteo@nordvia.example');

    await pressControl('Send invites');

    expect(await screen.findByText('7KQ4-M2XD')).toBeOnTheScreen();
  });

  test('offers verification to a sender who is over the unverified limit', async () => {
    const { auth, functions } = await fillAddresses('ana@x.be');
    functions.call.mockRejectedValue(new AppError('email_unverified', '11 addresses.'));
    await pressControl('Send invites');

    await pressControl('Send verification link');

    expect(auth.sendEmailVerification).toHaveBeenCalled();
  });

  test('names an invalid address', async () => {
    await fillAddresses('ana@x.be, bo.y.nl');

    await pressControl('Send invites');

    expect(await screen.findByText('“bo.y.nl” isn’t an email address.')).toBeOnTheScreen();
  });
});
