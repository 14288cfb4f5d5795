import { SECOND_MS } from '@/domain';
import type { UploadFaults } from './injectFaults';

export const UPLOAD_FAULT_PRESETS: Record<'normal' | 'slow' | 'failing', UploadFaults> = {
  normal: { shouldFail: false, delayMs: 0 },
  slow: { shouldFail: false, delayMs: 8 * SECOND_MS },
  failing: { shouldFail: true, delayMs: 0 },
};
