import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {NavigationRail, RailItem} from '../../components/NavigationRail';

export const ResultsRail = memo(function ResultsRail({actions, onChangeTab}) {
  const {t} = useTranslation();
  return (
    <NavigationRail
      footer={
        <RailItem icon="book-open-outline" label={t('results.actions.reference')} onPress={actions.openReference} />
      }>
      {actions.openTracing && (
        <RailItem icon="pencil-outline" label={t('results.actions.tracing')} onPress={actions.openTracing} />
      )}
      <RailItem icon="table" label={t('results.actions.results')} isSelected onPress={() => onChangeTab('table')} />
      {actions.openComparison && (
        <RailItem
          icon="compare"
          label={t('results.actions.compareShort')}
          aria-label={t('results.actions.compare')}
          onPress={actions.openComparison}
        />
      )}
      <RailItem icon="arrow-all" label={t('results.actions.vto')} onPress={actions.openVto} />
      <RailItem icon="tray-arrow-up" label={t('results.actions.export')} onPress={actions.openExport} />
    </NavigationRail>
  );
});
