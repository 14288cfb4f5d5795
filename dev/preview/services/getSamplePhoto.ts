import { Asset } from 'expo-asset';
import damage from '@/dev/samplePhotos/damage.jpg';
import dashboard from '@/dev/samplePhotos/dashboard.jpg';
import front from '@/dev/samplePhotos/front.jpg';
import frontLeft from '@/dev/samplePhotos/front_left.jpg';
import frontRight from '@/dev/samplePhotos/front_right.jpg';
import interior from '@/dev/samplePhotos/interior.jpg';
import left from '@/dev/samplePhotos/left.jpg';
import rear from '@/dev/samplePhotos/rear.jpg';
import rearLeft from '@/dev/samplePhotos/rear_left.jpg';
import rearRight from '@/dev/samplePhotos/rear_right.jpg';
import receipt from '@/dev/samplePhotos/receipt.jpg';
import right from '@/dev/samplePhotos/right.jpg';
import type { PhotoAngle } from '@/domain';
import type { LocalFile } from '@/src/services/storageServices';

const SAMPLE_PHOTOS: Record<PhotoAngle, number> = {
  front,
  front_left: frontLeft,
  left,
  rear_left: rearLeft,
  rear,
  rear_right: rearRight,
  right,
  front_right: frontRight,
  dashboard,
  interior,
  damage,
  receipt,
  problem: damage,
};

export function getSamplePhoto(angle: PhotoAngle): LocalFile {
  return { uri: Asset.fromModule(SAMPLE_PHOTOS[angle]).uri };
}
