import {StyleSheet} from 'react-native';
import {SectionHeading} from '../../components/SectionHeading';
import {MIN_TARGET_SIZE, spacing} from '../../theme/spacing';

/** A heading as tall as a button, so that headings with and without one line up across the tablet's panes. */
export function HomeSectionHeading(props) {
  return <SectionHeading style={styles.heading} {...props} />;
}

const styles = StyleSheet.create({heading: {minHeight: MIN_TARGET_SIZE, marginTop: spacing.small, marginBottom: 0}});
