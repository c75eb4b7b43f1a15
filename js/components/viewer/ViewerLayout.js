import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';
import {RAIL_WIDTH} from '../NavigationRail';
import {Screen} from '../Screen';

const SIDE_PANEL_WIDTH = 320;
const MAX_SIDE_PANEL_FRACTION = 0.5;

/** Returns the safe-area insets that reach into the viewer of a ViewerLayout. */
export function useViewerInsets() {
  const {top, right, bottom} = useSafeAreaInsets();
  const {isLandscape, isTablet} = useLayout();
  return isLandscape ? {top, right: isTablet ? 0 : right, bottom} : {top: 0, right: 0, bottom: 0};
}

/** Returns `{width, paddingLeft}`, the horizontal extent of the panel of a ViewerLayout. */
export function usePanelExtent(hasRail) {
  const {left, right} = useSafeAreaInsets();
  const {isLandscape, width} = useLayout();
  if (isLandscape) {
    return {width: Math.min(SIDE_PANEL_WIDTH, width * MAX_SIDE_PANEL_FRACTION) + left, paddingLeft: left};
  }
  return {width: hasRail ? width - RAIL_WIDTH - right : width, paddingLeft: 0};
}

/**
 * A dark screen around a RadiographViewer, its child. `panel` lies below the viewer in portrait and beside it in
 * landscape. The viewer keeps its position in the tree, so that a rotation keeps its view.
 */
export function ViewerLayout({appBar, panel, rail, testID, children}) {
  const insets = useSafeAreaInsets();
  const {isLandscape} = useLayout();
  const paddingBottom = Math.max(insets.bottom, spacing.small);
  const sideStyle = {...usePanelExtent(Boolean(rail)), paddingBottom, backgroundColor: colors.darkSurface};
  return (
    <Screen tone="dark" rail={rail} isEdgeToEdge testID={testID}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, isLandscape && styles.row]}>
        <View style={[{paddingTop: insets.top}, isLandscape && sideStyle]}>
          <View>{appBar}</View>
          {isLandscape && panel}
        </View>
        {children}
        {!isLandscape && <View style={[styles.bottomPanel, {paddingBottom}]}>{panel}</View>}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  bottomPanel: {
    maxHeight: '62%',
    paddingTop: spacing.medium,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.darkSurface,
  },
});
