export const BRAND_MARK_SIZE = 1024;

const SELLA_OUTLINE =
  'C140 560 150 440 163 360C176 285 210 248 258 248C318 248 338 305 320 362C305 412 294 455 294 528A232 232 0 0 0 758 528C758 495 754 478 754 455C754 400 795 372 860 368';
const CROSSHAIR = 'M526 398V438M526 618V658M396 528H436M616 528H656';

/**
 * Returns the shapes of the mark, the sella's outline with its centre under a crosshair, in a BRAND_MARK_SIZE square.
 * With `isFullBleed` the outline runs off both edges, as on the launcher icon.
 */
export function buildBrandMarkShapes(color, isFullBleed = false) {
  const outline = isFullBleed
    ? `M-260 1080L-20 836C40 760 80 690 108 620${SELLA_OUTLINE}L1300 342`
    : `M108 620${SELLA_OUTLINE}H916`;
  const strokeStyle = {fill: 'none', stroke: color, strokeLinecap: 'round', strokeLinejoin: 'round'};
  return [
    {type: 'path', d: outline, strokeWidth: 64, ...strokeStyle},
    {type: 'path', d: CROSSHAIR, strokeWidth: 30, ...strokeStyle},
    {type: 'circle', cx: 526, cy: 528, r: 42, fill: color},
  ];
}
