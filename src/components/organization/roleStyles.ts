import type { Role } from '@/domain';
import type { IconName } from '@/src/components/ui';
import type { ColorName } from '@/src/theme/colors';

export const ROLE_STYLES: Record<Role, { icon: IconName; color: ColorName }> = {
  client: { icon: 'business', color: 'accent' },
  driver: { icon: 'car-sport', color: 'success' },
  admin: { icon: 'file-tray-full', color: 'violet' },
};
