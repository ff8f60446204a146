import { JPEG_QUALITY } from '../../src/domain/photo';

const WIDTH = 720;
const HEIGHT = 900;

export interface DemoScene {
  /** The URL of a bundled illustration. */
  imageUrl: string;
  /** A portrait fills the frame. An object stands on a floor. */
  kind: 'portrait' | 'object';
  wallColor: string;
}

export async function drawDemoPhoto({ imageUrl, kind, wallColor }: DemoScene): Promise<Blob> {
  const image = await createImageBitmap(await (await fetch(imageUrl)).blob());
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  context.fillStyle = wallColor;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  if (kind === 'portrait') {
    const size = HEIGHT * 1.16;
    context.drawImage(image, (WIDTH - size) / 2, -HEIGHT * 0.03, size, size);
    context.globalCompositeOperation = 'multiply';
    context.globalAlpha = 0.45;
    context.fillRect(0, 0, WIDTH, HEIGHT);
  } else {
    const size = WIDTH * 0.56;
    context.fillStyle = '#28106012';
    context.fillRect(0, HEIGHT * 0.62, WIDTH, HEIGHT);
    context.drawImage(image, (WIDTH - size) / 2, HEIGHT * 0.24, size, size);
  }
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
