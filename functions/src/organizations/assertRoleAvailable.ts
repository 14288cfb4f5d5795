import { AppError, ROLES_BY_KIND, type Organization, type Role } from '../../../domain';

export function assertRoleAvailable({ kind }: Organization, role: Role): void {
  if (ROLES_BY_KIND[kind].includes(role)) return;
  const message = `Role ${role} is not valid in a ${kind} organization.`;
  throw new AppError('role_unavailable', message, { field: 'role' });
}
