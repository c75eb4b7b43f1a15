import {useTranslation} from 'react-i18next';
import {LoadingState} from './LoadingState';
import {ScrollContent} from './ScrollContent';
import {UnreadableState} from './UnreadableState';

const MAX_WIDTH = 480;

/** Fills a screen whose `casework` (from useCasework) is not ready: a loading state, or the failure with its remedies. */
export function CaseworkFallback({casework: {status, loadCasework}, blockHeights}) {
  const {t} = useTranslation();
  if (status === 'loading') {
    return <LoadingState blockHeights={blockHeights} />;
  }
  return (
    <ScrollContent maxWidth={MAX_WIDTH}>
      <UnreadableState
        title={t('common.caseworkError.title')}
        message={t('common.caseworkError.message')}
        onRetry={loadCasework}
      />
    </ScrollContent>
  );
}
