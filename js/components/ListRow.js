import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/spacing';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A row of `leading`, title, subtitle and `trailing`. With `onPress` it is a control, with a chevron by default. */
export function ListRow({leading, title, subtitle, trailing, hasChevron = !trailing, style, ...props}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {props.onPress && hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.medium, minHeight: 52, padding: spacing.medium},
  texts: {flex: 1, gap: 1},
});
