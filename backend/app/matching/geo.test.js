import fc from 'fast-check';
import { expect, test } from 'vitest';
import { coarsePosition, distanceKm, reachInDegrees } from './geo.js';

const degrees = (limit) => fc.integer({ min: -limit * 100, max: limit * 100 }).map((n) => n / 100);

test.each([
  ['London to Paris', { lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }, 344],
  ['one degree across the date line', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
  ['one pole by two longitudes', { lat: 90, lng: 0 }, { lat: 90, lng: 120 }, 0],
  ['opposite sides of the globe', { lat: 10, lng: 20 }, { lat: -10, lng: -160 }, 20015],
])('%s', (_, a, b, km) => {
  expect(Math.round(distanceKm(a, b))).toBe(km);
  expect(distanceKm(b, a)).toBe(distanceKm(a, b));
});

test('no place in range lies outside the reach', () => {
  const anyLat = fc.oneof(
    degrees(90),
    degrees(2).map((offset) => 88 + offset),
  );
  fc.assert(
    fc.property(anyLat, degrees(1), degrees(180), (lat, north, lng) => {
      const centre = { lat, lng: 0 };
      const place = { lat: Math.max(-90, Math.min(90, lat + north)), lng };
      const reach = reachInDegrees(centre, distanceKm(centre, place) + 0.001);
      expect(Math.abs(place.lat - lat)).toBeLessThanOrEqual(reach.lat);
      expect(Math.abs(lng)).toBeLessThanOrEqual(reach.lng);
    }),
    { numRuns: 1000 },
  );
});

test('the coarser cell has one decimal', () => {
  expect(coarsePosition({ lat: 40.45, lng: -3.66 })).toEqual({ lat: 40.5, lng: -3.7 });
});
