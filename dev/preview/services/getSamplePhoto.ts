import { Asset } from 'expo-asset';
import type { PhotoAngle } from '../../../domain';
import type { LocalFile } from '../../../src/services/FileStore';
import damage from '../../samplePhotos/damage.jpg';
import dashboard from '../../samplePhotos/dashboard.jpg';
import front from '../../samplePhotos/front.jpg';
import frontLeft from '../../samplePhotos/front_left.jpg';
import frontRight from '../../samplePhotos/front_right.jpg';
import interior from '../../samplePhotos/interior.jpg';
import left from '../../samplePhotos/left.jpg';
import rear from '../../samplePhotos/rear.jpg';
import rearLeft from '../../samplePhotos/rear_left.jpg';
import rearRight from '../../samplePhotos/rear_right.jpg';
import receipt from '../../samplePhotos/receipt.jpg';
import right from '../../samplePhotos/right.jpg';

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
