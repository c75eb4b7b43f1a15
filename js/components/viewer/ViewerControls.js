import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/spacing';
import {useViewerInsets} from './ViewerLayout';
import {ZoomControls} from './ZoomControls';

/** Arranges what floats above the viewer of a ViewerLayout: notices (the children), zoom buttons and a `footer`. */
export function ViewerControls({viewerRef, hasFitButton, isZoomAtBottom, footer, children}) {
  const {top, right, bottom} = useViewerInsets();
  return (
    <View style={[styles.frame, {top, right, bottom}]}>
      <View style={styles.notices}>
        {children}
        <View style={styles.spacer} />
        {footer}
      </View>
      <ZoomControls
        viewerRef={viewerRef}
        hasFitButton={hasFitButton}
        style={{alignSelf: isZoomAtBottom ? 'flex-end' : 'flex-start'}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    flexDirection: 'row',
    gap: spacing.small,
    padding: spacing.medium,
    pointerEvents: 'box-none',
  },
  notices: {flex: 1, alignItems: 'flex-start', gap: spacing.small, pointerEvents: 'box-none'},
  spacer: {flex: 1, pointerEvents: 'none'},
});
