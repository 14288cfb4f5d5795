import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { PhotoAngle } from '@/domain';
import type { LocalFile } from '@/src/services/storageServices';

export type SamplePhotoName = Exclude<PhotoAngle, 'problem'> | 'left_scratched';

export function getSamplePhotoFile(name: SamplePhotoName): LocalFile {
  return { uri: pathToFileURL(join(__dirname, '../samplePhotos', `${name}.jpg`)).href };
}
