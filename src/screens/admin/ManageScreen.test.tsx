import { screen } from '@testing-library/react-native';
import { AppError } from '@/domain';
import { buildMembership, buildOrganization } from '@/test/support/builders';
import type { DocumentsByCollection } from '@/test/support/fakes/createMemoryDatabase';
import { buildInvite } from '@/test/support/organizationBuilders';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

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

    expect(functions.call).toHaveBeenCalledWith('updateMember', {
      membershipId: MEMBERS.driver.id,
      role: 'admin',
      canDrive: true,
    });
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

    await pressControl('Resend');

    expect(functions.call).toHaveBeenCalledWith('resendInvite', {
      inviteId: 'invite-1',
      commandId: expect.any(String),
    });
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

  test('names an invalid address', async () => {
    await fillAddresses('ana@x.be, bo.y.nl');

    await pressControl('Send invites');

    expect(await screen.findByText('“bo.y.nl” isn’t an email address.')).toBeOnTheScreen();
  });
});
