import fc from 'fast-check';
import { judgeCheckIn, metresBetween, radians } from '../distance';
import { cellAt, cellCentre, cellsAround, metresBetweenCells } from '../grid';

const degrees = most => fc.integer({ min: -most * 1e5, max: most * 1e5 }).map(n => n / 1e5);
const anywhere = fc.record({ lat: degrees(90), lng: degrees(180) });

test('every position is within a kilometre of its cell’s centre, which is in that cell', () => {
  fc.assert(
    fc.property(anywhere, place => {
      const centre = cellCentre(cellAt(place));

      expect(metresBetween(place, centre)).toBeLessThan(1000);
      expect(cellAt(centre)).toBe(cellAt(place));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the cells around one are exactly those within 10 km, at the poles and the 180th meridian too', () => {
  fc.assert(
    fc.property(anywhere, degrees(0.12), degrees(0.12), (from, north, east) => {
      const lng = from.lng + east / Math.max(0.001, Math.cos(radians(from.lat)));
      const other = cellAt({ lat: Math.max(-90, Math.min(90, from.lat + north)), lng });
      const isListed = cellsAround(cellAt(from)).some(({ cell }) => cell === other);

      expect(isListed).toBe(metresBetweenCells(cellAt(from), other) <= 10_000);
    }),
    { seed: 2, numRuns: 400 },
  );
});

test.each([
  [300, 20, 'near'],
  [301, 20, 'far'],
  [50, 200, 'near'],
  [250, 200, 'vague'],
  [900, 2000, 'vague'],
  [5000, 2000, 'far'],
])('a fix %i m away, good to %i m, is %s', (metres, accuracy, verdict) => {
  expect(judgeCheckIn(metres, accuracy)).toBe(verdict);
});
