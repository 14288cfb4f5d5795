import { AppError } from '@/domain';

export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url).catch((error: unknown) => {
    throw new AppError('network', `GET ${url} failed.`, { cause: error });
  });
  if (!response.ok) throw new AppError('server', `GET ${url} returned ${response.status}.`);
  return response.blob();
}
