import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Screen} from '../../components/Screen';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';
import {ComparisonTable} from './panel/ComparisonTable';
import {ValueStrip} from './panel/ValueStrip';
import {usePanelLayout} from './usePanelLayout';

function Panel({controls, rows}) {
  const {margin} = useLayout();
  const {hasColumns, hasStrip} = usePanelLayout();
  const {bottom} = useSafeAreaInsets();
  const contentStyle = [
    styles.content,
    {paddingLeft: margin, paddingRight: margin, paddingBottom: bottom + spacing.large},
  ];
  if (hasColumns) {
    return (
      <View style={[styles.fill, styles.row]}>
        <ScrollView style={styles.column} contentContainerStyle={[contentStyle, styles.firstColumn]}>
          {controls}
        </ScrollView>
        <ComparisonTable
          rows={rows}
          style={styles.column}
          contentContainerStyle={[contentStyle, styles.secondColumn]}
        />
      </View>
    );
  }
  return (
    <>
      {hasStrip && <ValueStrip rows={rows} />}
      <ComparisonTable rows={rows} header={controls} contentContainerStyle={contentStyle} />
    </>
  );
}

/** Puts the `controls` and the comparison `rows` below the viewer, its child, in portrait, and beside it in landscape. */
export function VtoLayout({header, rail, children, ...panelParts}) {
  const insets = useSafeAreaInsets();
  const {isTablet, isLandscape} = useLayout();
  const {sideWidth, bottomHeight} = usePanelLayout();
  const panel = <Panel {...panelParts} />;
  const sideStyle = {width: sideWidth + insets.left, paddingLeft: insets.left, backgroundColor: colors.darkSurface};
  const bottomStyle = {
    height: bottomHeight,
    paddingTop: isTablet ? spacing.large : spacing.small,
  };
  return (
    <Screen tone="dark" rail={rail} isEdgeToEdge testID="vtoScreen">
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={[{paddingTop: insets.top}, isLandscape && sideStyle]}>
          {header}
          {isLandscape && panel}
        </View>
        <View style={styles.fill}>{children}</View>
        {!isLandscape && <View style={[styles.bottomPanel, bottomStyle]}>{panel}</View>}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  column: {flex: 1},
  firstColumn: {paddingRight: 0},
  secondColumn: {paddingLeft: spacing.large},
  content: {paddingTop: spacing.small},
  bottomPanel: {
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.darkSurface,
  },
});
