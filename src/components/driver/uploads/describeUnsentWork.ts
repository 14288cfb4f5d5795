import { formatCount } from '@/domain';

export function describeUnsentWork(counts: { photoCount: number; itemCount: number }): string {
  return counts.photoCount > 0
    ? `${formatCount(counts.photoCount, 'photo')} waiting to upload`
    : `${formatCount(counts.itemCount, 'update')} waiting to send`;
}
