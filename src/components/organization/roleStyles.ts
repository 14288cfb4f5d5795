import type { Role } from '../../../domain';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../ui';

export const ROLE_STYLES: Record<Role, { icon: IconName; color: ColorName }> = {
  client: { icon: 'business', color: 'accent' },
  driver: { icon: 'car-sport', color: 'success' },
  admin: { icon: 'file-tray-full', color: 'violet' },
};
