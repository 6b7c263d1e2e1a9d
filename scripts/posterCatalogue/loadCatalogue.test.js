import { getTotalCost } from '@focus-buddy-do/functions/domain/wall';
import { loadCatalogue } from './loadCatalogue.mjs';

describe('the catalogue in posters/', () => {
  let posters;

  beforeAll(async () => {
    posters = await loadCatalogue('posters');
  });

  it('renders 18 distinct images', () => {
    expect(new Set(posters.map(({ imageUrl }) => imageUrl)).size).toBe(18);
  });

  it.each([1, 2])('has a 2×2 poster with tileCost %i', (tileCost) => {
    expect(posters).toContainEqual(expect.objectContaining({ cols: 2, rows: 2, tileCost }));
  });

  it('has total costs from 4 to 100 Blocks', () => {
    const totalCosts = posters.map(getTotalCost);

    expect([Math.min(...totalCosts), Math.max(...totalCosts)]).toEqual([4, 100]);
  });
});
