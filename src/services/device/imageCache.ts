import { Image } from 'expo-image';
import type { ImageCache } from '../deviceServices';

export const imageCache: ImageCache = {
  findFile: async (cacheKey) => {
    const path = await Image.getCachePathAsync(cacheKey);
    return path === null ? null : { uri: `file://${path}` };
  },
};
