import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {PillButton} from '../../components/PillButton';
import {SectionPanel} from '../../components/SectionPanel';
import {useLayout} from '../../hooks/useLayout';
import {discardImage, pickImage} from '../../state/imageThunks';
import {spacing} from '../../theme/spacing';
import {ImagePreview} from './ImagePreview';

const BUTTON_MIN_WIDTH = 112;

/** Imports the cephalogram. Replacing the image of a saved `patient` asks first, because their points belong to it. */
export function ImageField({form, patient, isPicking, onPickingChange, style}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {isTablet, fontScale} = useLayout();
  const [pickErrorCode, setPickErrorCode] = useState(null);
  const [sourceToConfirm, setSourceToConfirm] = useState(null);
  const hasImage = Boolean(patient || form.image);
  const errorCode = isPicking ? null : (pickErrorCode ?? form.errorCodes.image);
  const isDenied = errorCode === 'permissionDenied';

  async function importImage(source) {
    setSourceToConfirm(null);
    setPickErrorCode(null);
    onPickingChange(true);
    const {payload: image, error} = await dispatch(pickImage({source}));
    onPickingChange(false);
    if (error) {
      setPickErrorCode(error.code);
    } else if (image && navigation.isFocused()) {
      form.setImage(image);
    } else if (image) {
      dispatch(discardImage(image));
    }
  }

  function requestImage(source) {
    Keyboard.dismiss();
    if (patient && !form.image) {
      setSourceToConfirm(source);
    } else {
      importImage(source);
    }
  }

  const buttonStyle = {flexGrow: 1, flexBasis: BUTTON_MIN_WIDTH * fontScale};
  const buttonProps = {variant: 'outlined', isCompact: true, disabled: isPicking, style: buttonStyle};
  return (
    <SectionPanel title={t('patients.editor.image')} style={[styles.panel, style]}>
      {(hasImage || isTablet || !errorCode) && (
        <ImagePreview newImage={form.image} patient={patient} isLoading={isPicking} />
      )}
      {errorCode && (
        <Banner
          isAnnounced
          variant={isDenied ? 'notice' : 'error'}
          message={t(`errors.${errorCode}`)}
          actionLabel={isDenied && t('patients.editor.chooseFromFiles')}
          onAction={() => importImage('files')}
        />
      )}
      {patient && form.image && (
        <Banner
          message={t('patients.editor.replacePending')}
          actionLabel={t('patients.editor.keepImage')}
          onAction={() => form.setImage(null)}
        />
      )}
      <View style={styles.sources}>
        {hasImage && (
          <AppText variant="small" color="textSecondary" style={styles.replaceLabel}>
            {t('patients.editor.replaceFrom')}
          </AppText>
        )}
        <PillButton
          {...buttonProps}
          icon="image-outline"
          label={t('patients.editor.photos')}
          onPress={() => requestImage('library')}
        />
        <PillButton
          {...buttonProps}
          icon="folder-outline"
          label={t('patients.editor.files')}
          onPress={() => requestImage('files')}
        />
      </View>
      <ConfirmDialog
        isVisible={sourceToConfirm !== null}
        isDestructive
        title={t('patients.editor.replaceTitle')}
        message={t('patients.editor.replaceMessage', {label: patient?.label})}
        confirmLabel={t('patients.editor.replaceConfirm')}
        onConfirm={() => importImage(sourceToConfirm)}
        onCancel={() => setSourceToConfirm(null)}
      />
    </SectionPanel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.medium},
  sources: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  replaceLabel: {width: '100%'},
});
