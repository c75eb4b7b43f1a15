/** Returns the rows that the chart of ODI against APDI shows. */
export function buildIndicatorChart(_values, {getRow}) {
  return {odi: getRow('odi'), apdi: getRow('apdi'), combinationFactor: getRow('combinationFactor')};
}
