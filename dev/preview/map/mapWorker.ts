import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { drawBasemap } from './drawBasemap';
import { drawLine } from './drawLine';
import { drawTownLabels } from './drawTownLabels';
import type { MapScene } from './MapScene';

/** A worker has its own font set, which TypeScript's DOM library does not declare. */
declare const fonts: FontFaceSet;

const labelFont = new FontFace('Inter_500Medium', `url(${Inter_500Medium})`);
fonts.add(labelFont);

function drawScene({ viewport, pixelRatio, markerPixels, insets, lines = [] }: MapScene) {
  const canvas = new OffscreenCanvas(viewport.width * pixelRatio, viewport.height * pixelRatio);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas returned no 2d context.');
  context.scale(pixelRatio, pixelRatio);
  context.save();
  drawBasemap(context, viewport);
  context.restore();
  drawTownLabels(context, viewport, markerPixels, insets);
  for (const line of lines) drawLine(context, viewport, line);
  return canvas.transferToImageBitmap();
}

addEventListener('message', ({ data: scene, ports: [replyPort] }: MessageEvent<MapScene>) => {
  void labelFont.load().then(() => {
    const bitmap = drawScene(scene);
    replyPort?.postMessage(bitmap, [bitmap]);
  });
});
