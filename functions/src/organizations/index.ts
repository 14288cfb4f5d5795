export { acceptInvite } from './acceptInvite';
export { archiveClient } from './archiveClient';
export { createClientOrganization, createLogisticsOrganization } from './organizationCreation';
export { inviteMembers } from './inviteMembers';
export { removeMember } from './memberRemoval';
export { resendInvite, revokeInvite } from './pendingInvites';
export { updateMember } from './updateMember';
export { updateOrganization } from './updateOrganization';
