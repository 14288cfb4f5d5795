import { AppError, toDialableNumber } from '@/domain';
import { useServices } from '@/src/hooks/useServices';
import { useAction } from './useAction';

/** Returns a function that opens the dialer with a phone number. */
export function usePhoneCall() {
  const { links } = useServices();
  return useAction(async (phone: string) => {
    const isOpened = await links.openUrl(`tel:${toDialableNumber(phone)}`);
    if (!isOpened) throw new AppError('dialer_unavailable', 'No app handles the tel: scheme.');
  }).run;
}
