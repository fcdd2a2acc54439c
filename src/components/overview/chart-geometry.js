/** Returns the linear function that maps `domain` to `range`. A domain of one value maps to the middle of the range. */
export function createScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
  return (value) => {
    const fraction = domainStart === domainEnd ? 0.5 : (value - domainStart) / (domainEnd - domainStart);

    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}

/** The SVG path through `points`, a list of `{ x, y }`. */
export function toLinePath(points) {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

/** The SVG path of the area between the line through `points` and `baselineY`. */
export function toAreaPath(points, baselineY) {
  return `${toLinePath([{ x: points[0].x, y: baselineY }, ...points, { x: points.at(-1).x, y: baselineY }])}Z`;
}

/** Returns the SVG paths that join consecutive `points`: `solid` between adjacent `index` values, `dashed` across a gap. */
export function toSegmentPaths(points) {
  const paths = { solid: '', dashed: '' };

  points.slice(1).forEach((point, previousIndex) => {
    const previous = points[previousIndex];

    paths[point.index - previous.index === 1 ? 'solid' : 'dashed'] += toLinePath([previous, point]);
  });

  return paths;
}
