import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

/** Compares plain objects and arrays by content, and every other value by identity. */
export function isDeepEqual(previous: unknown, next: unknown): boolean {
  return copyWithStructuralSharing(previous, next) === previous;
}
