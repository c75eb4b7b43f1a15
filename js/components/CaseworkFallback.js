import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme/spacing';
import {Banner} from './Banner';
import {LoadingState} from './LoadingState';

/** Fills a screen whose `casework` (from useCasework) is not ready: a loading state, or the failure with a retry. */
export function CaseworkFallback({casework: {status, loadCasework}, blockHeights}) {
  const {t} = useTranslation();
  if (status === 'loading') {
    return <LoadingState blockHeights={blockHeights} />;
  }
  return (
    <Banner
      variant="error"
      message={t('errors.recordUnreadable')}
      actionLabel={t('common.tryAgain')}
      onAction={loadCasework}
      style={styles.error}
    />
  );
}

const styles = StyleSheet.create({error: {margin: spacing.large}});
