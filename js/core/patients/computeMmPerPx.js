/** Returns the scale at which two image points lie `distanceMm` apart, or null unless it is finite and positive. */
export function computeMmPerPx([start, end], distanceMm) {
  if (!start || !end) {
    return null;
  }
  const mmPerPx = distanceMm / Math.hypot(end.x - start.x, end.y - start.y);
  return Number.isFinite(mmPerPx) && mmPerPx > 0 ? mmPerPx : null;
}
