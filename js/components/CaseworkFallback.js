import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {LoadingState} from './LoadingState';
import {PillButton} from './PillButton';
import {ScrollContent} from './ScrollContent';

const MAX_WIDTH = 480;

/** Fills a screen whose `casework` (from useCasework) is not ready: a loading state, or the failure with its remedies. */
export function CaseworkFallback({casework: {status, loadCasework}, blockHeights}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (status === 'loading') {
    return <LoadingState blockHeights={blockHeights} />;
  }
  return (
    <ScrollContent maxWidth={MAX_WIDTH}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.caseworkError.title')}
        message={t('common.caseworkError.message')}>
        <PillButton label={t('common.tryAgain')} onPress={loadCasework} />
        <PillButton
          variant="text"
          label={t('common.caseworkError.review')}
          onPress={() => navigation.navigate('unreadableRecords')}
        />
      </EmptyState>
    </ScrollContent>
  );
}
