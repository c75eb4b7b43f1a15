import {memo} from 'react';
import {buildGauge, GAUGE_HEIGHT} from '../../core/diagram/gauge';
import {usePalette} from '../../theme/ToneProvider';
import {ShapeCanvas} from '../ShapeCanvas';

/** Shows where the value of `row` lies against its norm. A row without a spread draws nothing. */
export const Gauge = memo(function Gauge({row, width}) {
  const palette = usePalette();
  if (row.gaugePosition === null) {
    return null;
  }
  return <ShapeCanvas shapes={buildGauge(row, {width, palette})} width={width} height={GAUGE_HEIGHT} />;
});
