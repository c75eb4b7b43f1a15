import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {BrandMark} from '../components/BrandMark';
import {RecoveryCard} from '../components/RecoveryCard';
import {selectAppStatus, startApp} from '../state/appSlice';
import {colors} from '../theme/colors';

/** Reads the stored records, and renders its children once they are in the store. */
export function LaunchGate({children}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(selectAppStatus);
  useEffect(() => {
    dispatch(startApp());
  }, [dispatch]);

  if (status === 'failed') {
    return (
      <RecoveryCard
        title={t('common.launchError.title')}
        message={t('common.launchError.message')}
        onRetry={() => dispatch(startApp())}
      />
    );
  }
  if (status === 'loading') {
    return (
      <View accessible role="status" aria-label={t('common.loading')} style={styles.splash}>
        <BrandMark size={96} />
      </View>
    );
  }
  return children;
}

const styles = StyleSheet.create({
  splash: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background},
});
