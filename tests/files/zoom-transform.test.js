import { changeTransform, INITIAL_TRANSFORM } from '@/components/files/zoom-transform';

const VIEWPORT = { width: 400, height: 600 };

test('the scale stops at 6', () => {
  expect(changeTransform(INITIAL_TRANSFORM, { scaleFactor: 10 }, VIEWPORT).scale).toBe(6);
});

test('panning stops at the edge of the zoomed content', () => {
  expect(changeTransform({ scale: 2, x: 0, y: 0 }, { deltaX: 900, deltaY: -900 }, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: -300,
  });
});

test('zooming out fully centers the content', () => {
  expect(changeTransform({ scale: 3, x: 120, y: 80 }, { scaleFactor: 0.1 }, VIEWPORT)).toEqual({
    scale: 1,
    x: 0,
    y: 0,
  });
});
