import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../hooks/useLayout';
import {READING_WIDTH, spacing} from '../theme/spacing';

/** Returns the content style of a scrolling page: side margins, a centred column and the bottom safe area. */
export function usePageStyle({maxWidth = READING_WIDTH, bottomPadding = spacing.huge} = {}) {
  const {margin} = useLayout();
  const {bottom} = useSafeAreaInsets();
  return [styles.page, {maxWidth, paddingHorizontal: margin, paddingBottom: bottom + bottomPadding}];
}

export function ScrollContent({maxWidth, bottomPadding, contentStyle, ...scrollViewProps}) {
  const pageStyle = usePageStyle({maxWidth, bottomPadding});
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyle, contentStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({page: {alignSelf: 'center', width: '100%', paddingTop: spacing.small}});
