import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

// Every device downloads and caches every poster.
const MAX_IMAGE_BYTES = 45_000;

// Best first. 990 pixels is the Build screen's 330 points on a 3x display.
const ENCODINGS = [
  { widthPx: 990, quality: 75 },
  { widthPx: 900, quality: 60 },
];

/** Renders a 3:4 SVG as a WebP data URI, with the best encoding that fits MAX_IMAGE_BYTES. */
export async function renderPosterImage(svgPath) {
  const svg = await readFile(svgPath);
  const { width, height } = await sharp(svg).metadata();
  if (width * 4 !== height * 3) {
    throw new Error(`image must have a 3:4 aspect ratio, received ${width}×${height}`);
  }

  let webp;
  for (const { widthPx, quality } of ENCODINGS) {
    const image = sharp(svg).resize(widthPx).flatten({ background: 'white' });
    webp = await image.webp({ quality }).toBuffer();
    if (webp.length <= MAX_IMAGE_BYTES) return `data:image/webp;base64,${webp.toString('base64')}`;
  }
  throw new Error(`image exceeds ${MAX_IMAGE_BYTES} bytes as WebP, received ${webp.length}`);
}
