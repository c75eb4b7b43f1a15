import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar} from '../../components/AppBar';
import {IconButton} from '../../components/IconButton';
import {useResultsSubtitle} from './useResultsSubtitle';

export const ResultsAppBar = memo(function ResultsAppBar({results, actions}) {
  const {t} = useTranslation();
  return (
    <AppBar title={results.system.name} subtitle={useResultsSubtitle(results)}>
      {actions.openTracing && (
        <IconButton icon="pencil-outline" label={t('results.actions.editTracing')} onPress={actions.openTracing} />
      )}
      <IconButton icon="book-open-outline" label={t('results.actions.reference')} onPress={actions.openReference} />
    </AppBar>
  );
});
