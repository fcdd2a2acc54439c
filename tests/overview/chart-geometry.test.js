import { createScale, toAreaPath, toSegmentPaths } from '@/components/overview/chart-geometry';

test('a scale can invert its range', () => {
  expect(createScale([0, 10], [100, 0])(2)).toBe(80);
});

test('a domain of one value maps to the middle of the range', () => {
  expect(createScale([0, 0], [20, 100])(0)).toBe(60);
});

test('a segment across a missing day is dashed', () => {
  const points = [
    { index: 0, x: 0, y: 5 },
    { index: 1, x: 10, y: 6 },
    { index: 3, x: 30, y: 7 },
  ];

  expect(toSegmentPaths(points)).toEqual({ solid: 'M0 5L10 6', dashed: 'M10 6L30 7' });
});

test('an area closes on its baseline', () => {
  const points = [
    { x: 0, y: 5 },
    { x: 10, y: 6 },
  ];

  expect(toAreaPath(points, 20)).toBe('M0 20L0 5L10 6L10 20Z');
});
