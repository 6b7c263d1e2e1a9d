import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { documentIdSchema } from '@focus-buddy-do/functions/domain/ids';
import { createObjectSchema } from '@focus-buddy-do/functions/domain/schemas';
import { createTextSchema } from '@focus-buddy-do/functions/domain/text';
import { array, number, string } from 'yup';
import { renderPosterImage } from './renderPosterImage.mjs';

// The catalogue is published in one transaction, which Firestore limits to 10 MiB.
const MAX_POSTER_COUNT = 100;
// A finer grid makes tiles too small to tap on a 320-point screen.
const MAX_GRID_SIZE = 6;
const MAX_TILE_COST = 100;
const MAX_IMAGE_FIELD_LENGTH = 2_000;

const SVG_FILE_NAME_PATTERN = /^[\w-]+\.svg$/;

function isHttpsUrl(image) {
  return URL.canParse(image) && image.startsWith('https://');
}

const catalogueSchema = array()
  .label('catalogue')
  .typeError('${path} must be an array')
  .min(1)
  .max(MAX_POSTER_COUNT)
  .required();

const gridSizeSchema = number().integer().min(1).max(MAX_GRID_SIZE).required();

const entrySchema = createObjectSchema({
  id: documentIdSchema.required(),
  title: createTextSchema({ label: 'title', minLength: 1, maxLength: 40 }).defined(),
  image: string()
    .required()
    .max(MAX_IMAGE_FIELD_LENGTH)
    .test(
      'source',
      '${path} must be an SVG file name or an https URL, received ${value}',
      (image) => SVG_FILE_NAME_PATTERN.test(image) || isHttpsUrl(image),
    ),
  cols: gridSizeSchema,
  rows: gridSizeSchema,
  tileCost: number().integer().min(1).max(MAX_TILE_COST).required(),
});

async function readEntries(cataloguePath) {
  try {
    const entries = JSON.parse(await readFile(cataloguePath, 'utf8'));
    return catalogueSchema.validateSync(entries, { strict: true });
  } catch (error) {
    throw new Error(`Invalid ${cataloguePath}: ${error.message}`, { cause: error });
  }
}

async function loadPoster(entries, index, catalogueDirectory) {
  entrySchema.validateSync(entries[index], { strict: true });
  const { image, ...fields } = entrySchema.cast(entries[index]);
  const firstIndex = entries.findIndex((entry) => entry?.id === fields.id);
  if (firstIndex !== index) throw new Error(`id duplicates entry ${firstIndex}`);

  const imageUrl = isHttpsUrl(image)
    ? image
    : await renderPosterImage(join(catalogueDirectory, image));
  return { ...fields, imageUrl, sortIndex: index, active: true };
}

/**
 * Returns the posters of `catalogueDirectory`/catalogue.json, in order, with their images rendered.
 * Throws one error that names every invalid entry.
 */
export async function loadCatalogue(catalogueDirectory) {
  const cataloguePath = join(catalogueDirectory, 'catalogue.json');
  const entries = await readEntries(cataloguePath);
  const results = await Promise.allSettled(
    entries.map((_, index) => loadPoster(entries, index, catalogueDirectory)),
  );

  const errorLines = results.flatMap(({ status, reason }, index) =>
    status === 'rejected' ? `entry ${index} (id ${entries[index]?.id}): ${reason.message}` : [],
  );
  if (errorLines.length > 0) throw new Error(`Invalid ${cataloguePath}:\n${errorLines.join('\n')}`);
  return results.map(({ value }) => value);
}
