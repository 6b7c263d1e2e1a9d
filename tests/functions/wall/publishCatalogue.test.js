import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Timestamp } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { publishCatalogue } from '../../../scripts/posterCatalogue/publishCatalogue.mjs';
import { INITIAL_TIME_MS, setUpTestServer } from '../../support/testServer';

const IMAGE_URL = 'https://example.com/poster.webp';
const DAWN = { id: 'dawn', title: 'Dawn', image: IMAGE_URL, cols: 3, rows: 4, tileCost: 2 };
const DUSK = { ...DAWN, id: 'dusk', title: 'Dusk' };

const server = setUpTestServer();
let catalogueDirectory;

beforeEach(async () => {
  catalogueDirectory = await mkdtemp(join(tmpdir(), 'catalogue-'));
});

afterEach(() => rm(catalogueDirectory, { recursive: true }));

async function publishEntries(entries) {
  await writeFile(join(catalogueDirectory, 'catalogue.json'), JSON.stringify(entries));
  return publishCatalogue(server, catalogueDirectory);
}

async function publishSvg(content, viewBox = '0 0 300 400') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
  await writeFile(join(catalogueDirectory, 'dawn.svg'), svg);
  return publishEntries([{ ...DAWN, image: 'dawn.svg' }]);
}

it('stores each entry as an active poster with its sortIndex', async () => {
  await publishEntries([DUSK, DAWN]);

  expect(await server.readDocument('posters/dawn')).toEqual({
    id: 'dawn',
    title: 'Dawn',
    imageUrl: 'https://example.com/poster.webp',
    cols: 3,
    rows: 4,
    tileCost: 2,
    active: true,
    sortIndex: 1,
    revision: 1,
    syncedAt: expect.any(Timestamp),
    updatedAt: INITIAL_TIME_MS,
  });
});

it('renders an SVG as a WebP data URI', async () => {
  await publishSvg('<circle r="90"/>');

  const [header, base64] = (await server.readDocument('posters/dawn')).imageUrl.split(',');
  expect(header).toBe('data:image/webp;base64');
  expect(await sharp(Buffer.from(base64, 'base64')).metadata()).toMatchObject({
    format: 'webp',
    width: 990,
    height: 1320,
  });
});

it('does not rewrite an unchanged poster', async () => {
  await publishSvg('<circle r="90"/>');
  const storedPoster = await server.readDocument('posters/dawn');

  const summary = await publishSvg('<circle r="90"/>');

  expect(summary).toEqual({ writtenIds: [], unchangedIds: ['dawn'], retiredIds: [] });
  expect(await server.readDocument('posters/dawn')).toEqual(storedPoster);
});

it('rewrites a poster whose SVG changed', async () => {
  await publishSvg('<circle r="90"/>');

  expect(await publishSvg('<circle r="50"/>')).toHaveProperty('writtenIds', ['dawn']);
});

it('advances syncedAt of the edited poster only', async () => {
  await publishEntries([DAWN, DUSK]);
  const cursor = (await server.readDocument('posters/dawn')).syncedAt;

  await publishEntries([DAWN, { ...DUSK, tileCost: 5 }]);

  const { docs } = await server.db.collection('posters').where('syncedAt', '>', cursor).get();
  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
    { id: 'dusk', tileCost: 5, revision: 2 },
  ]);
});

describe('a poster removed from the catalogue', () => {
  beforeEach(async () => {
    await publishEntries([DAWN, DUSK]);
    await publishEntries([DAWN]);
  });

  it('is retired with its image intact', async () => {
    expect(await server.readDocument('posters/dusk')).toMatchObject({
      active: false,
      imageUrl: IMAGE_URL,
      revision: 2,
    });
  });

  it('is not retired a second time', async () => {
    expect(await publishEntries([DAWN])).toHaveProperty('retiredIds', []);
  });

  it('becomes active when it is listed again', async () => {
    await publishEntries([DAWN, DUSK]);

    expect(await server.readDocument('posters/dusk')).toMatchObject({ active: true, revision: 3 });
  });
});

describe('an invalid catalogue', () => {
  it.each([
    [{ tileCost: 0 }, 'tileCost must be greater than or equal to 1'],
    [{ cols: 7 }, 'cols must be less than or equal to 6'],
    [{ rows: '2' }, 'rows must be a `number` type'],
    [{ title: ' ' }, "title can't be empty"],
    [{ price: 3 }, 'has unknown keys: price'],
    [{ image: 'http://example.com/a.webp' }, 'image must be an SVG file name or an https URL'],
    [{ image: '../dusk.svg' }, 'image must be an SVG file name or an https URL'],
    [{ image: 'missing.svg' }, 'ENOENT'],
  ])('publishes nothing when an entry has %j', async (fields, expectedMessage) => {
    const request = publishEntries([DAWN, { ...DUSK, ...fields }]);

    await expect(request).rejects.toThrow(`entry 1 (id dusk): ${expectedMessage}`);
    expect(await server.readCollection('posters')).toEqual([]);
  });

  it('names every invalid entry', async () => {
    await expect(publishEntries([null, DAWN, { ...DUSK, cols: 0 }])).rejects.toThrow(
      /entry 0 .*\nentry 2 \(id dusk\)/,
    );
  });

  it('refuses a duplicate id', async () => {
    await expect(publishEntries([DAWN, DAWN])).rejects.toThrow('id duplicates entry 0');
  });

  it('refuses an empty catalogue, which would retire every poster', async () => {
    await expect(publishEntries([])).rejects.toThrow('must have at least 1 items');
  });

  it('refuses more than 100 entries', async () => {
    await expect(publishEntries(Array(101).fill(DAWN))).rejects.toThrow('or equal to 100 items');
  });

  it('names the file when its JSON is malformed', async () => {
    await writeFile(join(catalogueDirectory, 'catalogue.json'), '[{');

    await expect(publishCatalogue(server, catalogueDirectory)).rejects.toThrow('catalogue.json: ');
  });

  it('names the entry of a malformed SVG', async () => {
    await expect(publishSvg('<g>')).rejects.toThrow('entry 0 (id dawn)');
  });

  it('refuses an SVG that is not 3:4', async () => {
    await expect(publishSvg('', '0 0 400 400')).rejects.toThrow('aspect ratio, received 400×400');
  });

  it('refuses an image above the size limit', async () => {
    const dotPattern = `<pattern id="dots" width="7" height="7" patternUnits="userSpaceOnUse">
      <circle cx="3" cy="3" r="2"/></pattern><rect width="300" height="400" fill="url(#dots)"/>`;

    await expect(publishSvg(dotPattern)).rejects.toThrow('image exceeds 45000 bytes');
  });
});
