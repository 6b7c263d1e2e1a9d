import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

// 330 × 440 points on a 3x screen.
const WIDTH_PX = 990;
const HEIGHT_PX = 1320;

// Every device downloads and caches every poster.
const MAX_IMAGE_BYTES = 45_000;
const WEBP_QUALITIES = [80, 65, 50];

/** Renders a 3:4 SVG as a WebP data URI, at the highest quality that fits MAX_IMAGE_BYTES. */
export async function renderPosterImage(svgPath) {
  const image = sharp(await readFile(svgPath));
  const { width, height } = await image.metadata();
  if (width * HEIGHT_PX !== height * WIDTH_PX) {
    throw new Error(`image must have a 3:4 aspect ratio, received ${width}×${height}`);
  }

  image.resize(WIDTH_PX, HEIGHT_PX).flatten({ background: 'white' });
  for (const quality of WEBP_QUALITIES) {
    const webp = await image.webp({ quality }).toBuffer();
    if (webp.length <= MAX_IMAGE_BYTES) return `data:image/webp;base64,${webp.toString('base64')}`;
  }
  throw new Error(
    `image exceeds ${MAX_IMAGE_BYTES} bytes at WebP quality ${WEBP_QUALITIES.at(-1)}`,
  );
}
