import { useEffect, useRef, useState } from 'react';
import { isDeepEqual } from '@/src/store/isDeepEqual';
import type { MapScene } from './MapScene';

interface MapImage {
  scene: MapScene;
  bitmap: ImageBitmap;
}

// The geographic data is several megabytes, so the worker starts when the first map shows.
let worker: Worker | undefined;

function requestBitmap(scene: MapScene): Promise<ImageBitmap> {
  worker ??= new Worker(new URL('./mapWorker', window.location.href));
  const { port1: resultPort, port2: replyPort } = new MessageChannel();
  worker.postMessage(scene, [replyPort]);
  return new Promise((resolve) => {
    resultPort.onmessage = ({ data: bitmap }: MessageEvent<ImageBitmap>) => {
      resultPort.close();
      resolve(bitmap);
    };
  });
}

/**
 * Returns the newest image, which can lag behind `scene`. Like a phone's map, it is drawn outside
 * the app's thread. One request runs at a time, and its result triggers the next if `scene` has
 * changed, so a drag queues no requests.
 */
export function useMapImage(scene: MapScene) {
  const [image, setImage] = useState<MapImage>();
  const isPendingRef = useRef(false);
  const isStale = !isDeepEqual(image?.scene, scene);

  useEffect(() => {
    if (!isStale || isPendingRef.current) return;
    isPendingRef.current = true;
    void requestBitmap(scene).then((bitmap) => {
      isPendingRef.current = false;
      setImage({ scene, bitmap });
    });
  }, [image, isStale, scene]);

  return { image, isStale };
}
