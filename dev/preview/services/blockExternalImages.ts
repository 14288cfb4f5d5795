import { getFunctionsUrl } from '@/dev/emulators/emulatorSettings';

/** After each failed connection, Firestore tests the network by loading an image from google.com. */
export function blockExternalImages(): void {
  const policy = document.createElement('meta');
  policy.httpEquiv = 'Content-Security-Policy';
  policy.content = `img-src 'self' blob: data: ${new URL(getFunctionsUrl()).origin}`;
  document.head.append(policy);
}
