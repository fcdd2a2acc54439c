export const MIN_SCALE = 1;
export const MAX_SCALE = 6;
export const INITIAL_TRANSFORM = { scale: MIN_SCALE, x: 0, y: 0 };

const clampValue = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);

/** Scales `transform` around the center of `viewport` and moves it, keeping the content's edges outside the viewport. */
export function changeTransform(transform, { scaleFactor = 1, deltaX = 0, deltaY = 0 }, viewport) {
  const scale = clampValue(transform.scale * scaleFactor, MIN_SCALE, MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;

  return {
    scale,
    x: clampValue(transform.x * appliedFactor + deltaX, -maxX, maxX),
    y: clampValue(transform.y * appliedFactor + deltaY, -maxY, maxY),
  };
}
