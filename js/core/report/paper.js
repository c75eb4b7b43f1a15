// The regions whose standard paper is US Letter, from the Unicode CLDR measurement data.
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];
const CSS_PIXELS_PER_POINT = 96 / 72;

// WebKit and Chromium round a page's height differently. A sheet that overran by one pixel would add a blank page.
const HEIGHT_ALLOWANCE = 12;

export const PAGE_MARGIN = 49;
export const FOOTER_HEIGHT = 34;

/** Returns the paper of `regionCode`: its size in points, and the sheet and its content area in CSS pixels. */
export function getPaper(regionCode) {
  const [id, widthPt, heightPt] = LETTER_REGIONS.includes(regionCode) ? ['letter', 612, 792] : ['a4', 595, 842];
  const width = Math.floor(widthPt * CSS_PIXELS_PER_POINT);
  const height = Math.floor(heightPt * CSS_PIXELS_PER_POINT) - HEIGHT_ALLOWANCE;
  const contentWidth = width - 2 * PAGE_MARGIN;
  return {id, widthPt, heightPt, width, height, contentWidth, contentHeight: height - 2 * PAGE_MARGIN - FOOTER_HEIGHT};
}
