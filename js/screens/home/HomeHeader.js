import {useNavigation} from '@react-navigation/native';
import {memo, startTransition, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BrandMark} from '../../components/BrandMark';
import {IconButton} from '../../components/IconButton';
import {SearchField} from '../../components/SearchField';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../theme/spacing';

/** The brand, the library and settings buttons, and the search field, which shares their row on a wide window. */
export const HomeHeader = memo(function HomeHeader({onSearch}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isTablet, isLandscape, margin} = useLayout();
  const isSingleRow = isTablet || isLandscape;
  const [typedText, setTypedText] = useState('');
  const changeText = (text) => {
    setTypedText(text);
    startTransition(() => onSearch(text.trim()));
  };
  const searchField = (
    <SearchField
      label={t('patients.home.search')}
      value={typedText}
      onChangeText={changeText}
      style={isSingleRow && styles.inlineSearch}
    />
  );
  return (
    <View style={[styles.header, isSingleRow && styles.singleRowHeader, {paddingHorizontal: margin}]}>
      <View style={styles.row}>
        <BrandMark size={isTablet ? 44 : 36} />
        <AppText
          variant={isTablet ? 'display' : 'title'}
          weight={700}
          role="heading"
          maxFontSizeMultiplier={1.3}
          style={styles.title}>
          {t('common.appName')}
        </AppText>
        {isSingleRow && searchField}
        <IconButton
          icon="book-open-outline"
          label={t('library.title')}
          onPress={() => navigation.navigate('library')}
        />
        <IconButton icon="cog-outline" label={t('settings.title')} onPress={() => navigation.navigate('settings')} />
      </View>
      {!isSingleRow && searchField}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {gap: spacing.tiny, paddingBottom: spacing.tiny},
  singleRowHeader: {paddingTop: spacing.small},
  row: {flexDirection: 'row', alignItems: 'center', minHeight: 52, marginRight: -spacing.small},
  title: {flex: 1, marginLeft: 10},
  inlineSearch: {width: 284, marginRight: spacing.small},
});
