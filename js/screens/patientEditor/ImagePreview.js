import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {getImageSource} from '../../image/getImageSource';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';
import {ImagePlaceholder} from './ImagePlaceholder';

/** Shows the newly chosen image, else the saved image of `patient`, else what kind of file is needed. */
export function ImagePreview({newImage, patient, isLoading}) {
  const {t} = useTranslation();
  const shownImage = newImage ?? patient;

  if (isLoading) {
    return (
      <View accessible role="status" aria-label={t('patients.editor.preparing')} style={styles.frame}>
        <ActivityIndicator size="large" color={colors.darkPrimary} />
      </View>
    );
  }
  if (!shownImage) {
    return <ImagePlaceholder />;
  }
  const sizeText = t(shownImage.isDownsized ? 'patients.editor.downsizedImageSize' : 'patients.editor.imageSize', {
    width: shownImage.widthPx,
    height: shownImage.heightPx,
  });
  return (
    <View style={styles.preview}>
      <Image
        source={getImageSource(newImage ? {imageUri: newImage.uri} : patient)}
        cachePolicy="none"
        contentFit="contain"
        alt={t('patients.editor.imagePreview')}
        style={styles.frame}
      />
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {[shownImage.fileName, sizeText].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {flexGrow: 1, gap: spacing.tiny},
  frame: {
    flexGrow: 1,
    minHeight: 200,
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.darkBackground,
  },
});
