import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import {spacing} from '../theme/spacing';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

const TITLE_MAX_FONT_SCALE = 1.4;

/**
 * A screen's title row. Its children are the trailing actions; `isModal` turns the back arrow into a close cross. The
 * title and the subtitle each wrap to at most `maxLineCount` lines.
 */
export function AppBar({title, subtitle, maxLineCount = 2, isModal, onBack, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {margin} = useLayout();
  return (
    <View style={[styles.bar, {paddingLeft: margin - spacing.medium, paddingRight: margin - spacing.small}]}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.titles}>
        <AppText
          variant="heading"
          role="heading"
          numberOfLines={maxLineCount}
          maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={maxLineCount}
            maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingVertical: spacing.tiny},
  titles: {flex: 1, marginHorizontal: spacing.tiny},
});
