import {StyleSheet} from 'react-native';
import {SectionHeading} from '../../components/SectionHeading';
import {useLayout} from '../../hooks/useLayout';
import {MIN_TARGET_SIZE, spacing} from '../../theme/spacing';

/** A heading as tall as a button, so that headings with and without one line up across the tablet's panes. */
export function HomeSectionHeading(props) {
  const {hasLargeText} = useLayout();
  return <SectionHeading style={[styles.heading, hasLargeText && styles.spacedHeading]} {...props} />;
}

const styles = StyleSheet.create({
  heading: {minHeight: MIN_TARGET_SIZE, marginTop: spacing.small, marginBottom: 0},
  spacedHeading: {marginTop: spacing.large, marginBottom: spacing.small},
});
