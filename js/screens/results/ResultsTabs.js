import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedTabs} from '../../components/SegmentedTabs';

const TABS = ['table', 'diagram', 'conclusions'];

export const ResultsTabs = memo(function ResultsTabs({tab, onChange, style}) {
  const {t} = useTranslation();
  const options = TABS.map((value) => ({value, label: t(`results.tabs.${value}`)}));
  return (
    <SegmentedTabs options={options} value={tab} onChange={onChange} label={t('results.tabs.label')} style={style} />
  );
});
