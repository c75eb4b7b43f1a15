import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {PillButton} from '../../../components/PillButton';
import {describeRow} from '../../../components/results/rowTexts';
import {ShapeCanvas} from '../../../components/ShapeCanvas';
import {buildDeviationChart, getChartRows} from '../../../core/diagram/deviationChart';
import {clampNumber} from '../../../core/geometry/scalars';
import {useLayout} from '../../../hooks/useLayout';
import {useMeasuredSize} from '../../../hooks/useMeasuredSize';
import {MIN_TARGET_SIZE, spacing} from '../../../theme/spacing';
import {usePalette} from '../../../theme/ToneProvider';

const MAX_TEXT_SCALE = 1.3;
const COMPACT_SIZES = {rowHeight: 24, fontSize: 12};
const LARGE_SIZES = {rowHeight: 34, fontSize: 13};
const EXTRA_LARGE_SIZES = {rowHeight: 44, fontSize: 14};
const MAX_EXTRA_LARGE_ROW_COUNT = 13;

function chooseSizes(isLarge, rowCount) {
  if (!isLarge) {
    return COMPACT_SIZES;
  }
  return rowCount <= MAX_EXTRA_LARGE_ROW_COUNT ? EXTRA_LARGE_SIZES : LARGE_SIZES;
}

/** Scrolls the least distance that brings the row at `rowTop` into view, with one row of context. */
function useRowInView(rowTop, rowHeight, visibleHeight) {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);
  useEffect(() => {
    if (rowTop !== null && visibleHeight !== undefined) {
      const context = visibleHeight > 3 * rowHeight ? rowHeight : 0;
      const minOffset = rowTop + rowHeight + context - visibleHeight;
      const y = Math.max(0, Math.min(rowTop - context, Math.max(offsetRef.current, minOffset)));
      scrollRef.current.scrollTo({y, animated: false});
    }
  }, [rowTop, rowHeight, visibleHeight]);
  const onScroll = (event) => {
    offsetRef.current = event.nativeEvent.contentOffset.y;
  };
  return {ref: scrollRef, onScroll, scrollEventThrottle: 100};
}

function ChartRows({rows, view, width, isLarge, bottomPadding}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {margin, fontScale} = useLayout();
  const [visibleSize, {onLayout}] = useMeasuredSize();
  const chartWidth = width - 2 * margin;
  const chart = useMemo(() => {
    const {rowHeight, fontSize} = chooseSizes(isLarge, rows.length);
    const textScale = Math.min(fontScale, MAX_TEXT_SCALE);
    return buildDeviationChart(rows, {
      width: chartWidth,
      palette,
      labels: {...t('results.flags', {returnObjects: true}), sd: t('results.table.sd')},
      rowHeight: Math.round(rowHeight * textScale),
      fontSize: fontSize * textScale,
    });
  }, [rows, chartWidth, palette, isLarge, fontScale, t]);
  const label = useMemo(
    () => t('results.chart.label', {rows: rows.map((row) => describeRow(row, t)).join('. ')}),
    [rows, t],
  );

  const {rowHeight} = chart;
  const selectedIndex = rows.findIndex((row) => row.measurementId === view.selectedId);
  const selectedTop = selectedIndex < 0 ? null : selectedIndex * rowHeight;
  const scrollProps = useRowInView(selectedTop, rowHeight, visibleSize?.height);

  const touchYRef = useRef(null);
  const selectTouchedRow = () => {
    // A press from a screen reader or a keyboard has no position, so it steps to the next row.
    const index =
      touchYRef.current === null ? (selectedIndex + 1) % rows.length : Math.floor(touchYRef.current / rowHeight);
    touchYRef.current = null;
    view.select(rows[clampNumber(index, 0, rows.length - 1)].measurementId);
  };
  const selectionStyle = {borderColor: palette.isDark ? palette.highlight : palette.primary};

  return (
    <View style={[styles.chart, {paddingBottom: bottomPadding}]}>
      <ScrollView {...scrollProps} persistentScrollbar onLayout={onLayout} style={styles.rows}>
        <Pressable
          role="button"
          aria-label={label}
          testID="deviationChart"
          onPressIn={(event) => {
            touchYRef.current = event.nativeEvent.locationY ?? null;
          }}
          onPress={selectTouchedRow}
          style={[styles.surface, {paddingHorizontal: margin}]}>
          <ShapeCanvas shapes={chart.shapes} width={chartWidth} height={chart.height} />
          {selectedTop !== null && (
            <View
              style={[
                styles.selection,
                selectionStyle,
                {top: selectedTop, height: rowHeight, marginHorizontal: margin - spacing.small},
              ]}
            />
          )}
        </Pressable>
      </ScrollView>
      <ShapeCanvas shapes={chart.axisShapes} width={chartWidth} height={chart.axisHeight} style={styles.axis} />
      {isLarge && (
        <AppText variant="caption" color="textSecondary" style={[styles.hint, {paddingHorizontal: margin}]}>
          {t('results.chart.hint')}
        </AppText>
      )}
    </View>
  );
}

/** The bar chart of every row that has a value and a spread. It is one touch surface that selects the touched row. */
export function DeviationChart({analysis, onPlacePoints, ...chartProps}) {
  const {t} = useTranslation();
  const {margin} = useLayout();
  const rows = useMemo(() => getChartRows(analysis), [analysis]);
  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={{paddingHorizontal: margin, paddingBottom: margin}}>
        <EmptyState icon="chart-gantt" title={t('results.chart.emptyTitle')} message={t('results.chart.emptyMessage')}>
          {onPlacePoints && (
            <PillButton
              variant="outlined"
              icon="crosshairs"
              label={t('results.chart.placePoints')}
              onPress={onPlacePoints}
            />
          )}
        </EmptyState>
      </ScrollView>
    );
  }
  return <ChartRows rows={rows} {...chartProps} />;
}

const styles = StyleSheet.create({
  chart: {flex: 1},
  rows: {flexGrow: 0},
  surface: {minHeight: MIN_TARGET_SIZE},
  selection: {position: 'absolute', left: 0, right: 0, borderWidth: 1.5, borderRadius: 8, pointerEvents: 'none'},
  axis: {alignSelf: 'center'},
  hint: {paddingVertical: spacing.small},
});
