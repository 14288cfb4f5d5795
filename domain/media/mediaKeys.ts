// The first two segments of a key are its scope: one authorization covers all keys in a scope.

export type PhotoSize = 'original' | 'thumbnail';

export function getPhotoKey(
  photo: { id: string; missionId: string },
  size: PhotoSize = 'original',
): string {
  return `missions/${photo.missionId}/photos/${photo.id}/${size}.jpg`;
}

export function getConditionReportKey(missionId: string): string {
  return `missions/${missionId}/condition-report.pdf`;
}

export function getInvoicePdfKey(invoiceId: string): string {
  return `invoices/${invoiceId}/invoice.pdf`;
}
