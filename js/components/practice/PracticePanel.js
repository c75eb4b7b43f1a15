import {ScrollView, StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../theme/spacing';

const MAX_HEIGHTS = {regular: 330, largeText: 420};
const MAX_HEIGHT_FRACTION = 0.48;

/**
 * The panel of a ViewerLayout: a `header`, scrolling children and a row of `actions`. In portrait it has a fixed
 * height, so that the image stays still between steps, unless it `fitsContent`. A new `scrollKey` scrolls to the top.
 */
export function PracticePanel({header, actions, fitsContent, scrollKey, scrollRef, children}) {
  const {height, isTablet, isLandscape, hasLargeText, margin} = useLayout();
  const fixedHeight = Math.min(MAX_HEIGHTS[hasLargeText ? 'largeText' : 'regular'], height * MAX_HEIGHT_FRACTION);
  const sideStyle = {paddingHorizontal: isTablet && isLandscape ? spacing.large : margin};
  return (
    <View style={[styles.panel, isLandscape ? styles.fill : !fitsContent && {height: fixedHeight}]}>
      {header && <View style={sideStyle}>{header}</View>}
      <ScrollView
        ref={scrollRef}
        key={scrollKey}
        persistentScrollbar
        contentContainerStyle={[styles.content, sideStyle]}>
        {children}
      </ScrollView>
      {actions && <View style={[styles.actions, sideStyle]}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flexShrink: 1, gap: 10, paddingTop: spacing.tiny},
  fill: {flex: 1},
  content: {flexGrow: 1, gap: spacing.medium},
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
});
