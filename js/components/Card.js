import {StyleSheet, View} from 'react-native';
import {radii, shadows} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';
import {Touchable} from './Touchable';

/** A bordered surface without padding, which is a control when it has `onPress`. `borderColor` is a palette role. */
export function Card({borderColor = 'divider', style, ...props}) {
  const palette = usePalette();
  const Container = props.onPress ? Touchable : View;
  const colorStyle = {backgroundColor: palette.surface, borderColor: palette[borderColor]};
  return <Container style={[styles.card, colorStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {borderWidth: 1, borderRadius: radii.card, overflow: 'hidden', ...shadows.card},
});
