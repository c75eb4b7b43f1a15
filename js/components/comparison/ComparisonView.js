import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {frameAttempt, frameAttempts, widenForTablet} from '../../core/practice/framing';
import {findNearestTarget} from '../../core/viewer/touchGeometry';
import {toScreenPoint} from '../../core/viewer/viewTransform';
import {useLayout} from '../../hooks/useLayout';
import {MIN_TARGET_SIZE} from '../../theme/spacing';
import {FigureLegend} from '../practice/FigureLegend';
import {PracticePanel} from '../practice/PracticePanel';
import {SampleWorkspace} from '../practice/SampleWorkspace';
import {useAttemptOverlay} from '../practice/useAttemptOverlay';
import {SegmentedTabs} from '../SegmentedTabs';
import {PointList} from './PointList';

/**
 * Compares a tracing of `sample` with its reference: the scored `attempts` on the radiograph and in a list, and the
 * element `valueTable`, which mounts only when its tab opens. `firstTab`, `{label, content}`, precedes those tabs.
 * Other props go to SampleWorkspace.
 */
export function ComparisonView({
  sample,
  attempts,
  unscoredCodes,
  valueTable,
  firstTab,
  onMovePoint,
  ...workspaceProps
}) {
  const {t} = useTranslation();
  const {isTablet} = useLayout();
  const scrollRef = useRef(null);
  const [tab, setTab] = useState(firstTab ? 'first' : 'points');
  const [selectedCode, setSelectedCode] = useState(null);
  const selectedAttempt = attempts.find(({code}) => code === selectedCode);
  const targets = useMemo(() => attempts.map(({code, area}) => ({code, ...area.center})), [attempts]);

  const selectTab = (value) => {
    setTab(value);
    setSelectedCode(null);
  };
  const selectNearestPoint = (point, view) => {
    const target = findNearestTarget(targets, toScreenPoint(point, view), MIN_TARGET_SIZE / 2, view);
    if (target) {
      setTab('points');
    }
    setSelectedCode(target?.code ?? null);
  };
  const viewerProps = {
    focusRectangle: selectedAttempt
      ? widenForTablet(frameAttempt(sample, selectedAttempt), isTablet)
      : frameAttempts(sample, attempts),
    buildOverlay: useAttemptOverlay(selectedAttempt, attempts),
    onTap: selectNearestPoint,
  };
  const options = [
    ...(firstTab ? [{value: 'first', label: firstTab.label}] : []),
    {value: 'points', label: t('practice.comparison.points')},
    {value: 'values', label: t('practice.comparison.values')},
  ];
  const panel = (
    <PracticePanel
      header={<SegmentedTabs options={options} value={tab} onChange={selectTab} />}
      scrollKey={tab}
      scrollRef={scrollRef}>
      {tab === 'first' && firstTab.content}
      {tab === 'points' && (
        <PointList {...{attempts, unscoredCodes, selectedCode, scrollRef, onMovePoint}} onSelect={setSelectedCode} />
      )}
      {tab === 'values' && valueTable}
    </PracticePanel>
  );
  const legend = <FigureLegend ids={selectedAttempt ? ['area'] : ['reference', 'learner']} />;
  return (
    <SampleWorkspace sample={sample} notice={legend} panel={panel} viewerProps={viewerProps} {...workspaceProps} />
  );
}
