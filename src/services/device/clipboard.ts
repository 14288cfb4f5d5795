import { getStringAsync } from 'expo-clipboard';
import type { ClipboardService } from '../deviceServices';

export const clipboard: ClipboardService = { getText: () => getStringAsync() };
