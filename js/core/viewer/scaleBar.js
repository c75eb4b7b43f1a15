const LENGTHS_MM = [100, 50, 20, 10, 5, 2, 1, 0.5];
const MAX_WIDTH = 96;

/** Returns the longest round length that fits the scale bar, as `{lengthMm, width}` with `width` in screen points. */
export function chooseScaleBar(scale, mmPerPx) {
  const pointsPerMm = scale / mmPerPx;
  const lengthMm = LENGTHS_MM.find((length) => length * pointsPerMm <= MAX_WIDTH) ?? LENGTHS_MM.at(-1);
  return {lengthMm, width: lengthMm * pointsPerMm};
}
