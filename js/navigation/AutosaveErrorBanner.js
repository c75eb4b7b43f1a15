import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../components/Banner';
import {dismissAutosaveError, selectAutosaveError} from '../state/appSlice';
import {spacing} from '../theme/spacing';

/** Reports a failed automatic save above whichever screen is open. */
export function AutosaveErrorBanner() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const errorCode = useSelector(selectAutosaveError);
  const {top} = useSafeAreaInsets();
  if (!errorCode) {
    return null;
  }
  return (
    <View style={[styles.overlay, {top: top + spacing.small}]}>
      <Banner
        variant="error"
        title={t('common.changeUndone')}
        message={t(`errors.${errorCode}`)}
        actionLabel={t('common.close')}
        onAction={() => dispatch(dismissAutosaveError())}
      />
    </View>
  );
}

const styles = StyleSheet.create({overlay: {position: 'absolute', alignSelf: 'center', width: '92%', maxWidth: 520}});
