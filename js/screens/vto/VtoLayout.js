import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Screen} from '../../components/Screen';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';

const SIDE_PANEL_WIDTHS = {phone: 370, tablet: 410};
const MAX_SIDE_PANEL_FRACTION = 0.58;
// The panel's height does not follow its content, so that a note that appears during a drag cannot resize the viewer.
const BOTTOM_PANEL_FRACTIONS = {phone: 0.51, tablet: 0.34};

function Panel({strip, controls, table}) {
  const {isTablet, isLandscape, margin} = useLayout();
  const {bottom} = useSafeAreaInsets();
  const contentStyle = [styles.content, {paddingHorizontal: margin, paddingBottom: bottom + spacing.large}];
  if (isTablet && !isLandscape) {
    return (
      <View style={[styles.fill, styles.row]}>
        <ScrollView style={styles.column} contentContainerStyle={[contentStyle, styles.firstColumn]}>
          {controls}
        </ScrollView>
        <ScrollView style={styles.column} contentContainerStyle={contentStyle}>
          {table}
        </ScrollView>
      </View>
    );
  }
  return (
    <>
      {strip}
      <ScrollView contentContainerStyle={contentStyle}>
        {controls}
        {table}
      </ScrollView>
    </>
  );
}

/** Puts the panel (`strip`, `controls`, `table`) below the viewer, its child, in portrait, and beside it in landscape. */
export function VtoLayout({header, rail, children, ...panelParts}) {
  const insets = useSafeAreaInsets();
  const {width, height, isTablet, isLandscape} = useLayout();
  const device = isTablet ? 'tablet' : 'phone';
  const panel = <Panel {...panelParts} />;
  const sideWidth = Math.min(SIDE_PANEL_WIDTHS[device], width * MAX_SIDE_PANEL_FRACTION) + insets.left;
  const sideStyle = {width: sideWidth, paddingLeft: insets.left, backgroundColor: colors.darkSurface};
  const bottomStyle = {
    height: height * BOTTOM_PANEL_FRACTIONS[device],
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
  content: {gap: spacing.medium, paddingTop: spacing.small},
  bottomPanel: {
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.darkSurface,
  },
});
