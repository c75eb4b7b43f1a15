import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/spacing';
import {AppText} from './AppText';

/** The heading above a group of cards. Its children trail the title. */
export function SectionHeading({title, style, children}) {
  return (
    <View style={[styles.row, style]}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginTop: spacing.large,
    marginBottom: spacing.small,
  },
  title: {flex: 1},
});
