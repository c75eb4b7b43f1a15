import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {TEST_VIEW_CODES} from '../../../catalog/practice';
import {getSample} from '../../../catalog/samples';
import {getSystem} from '../../../catalog/systems';
import {LeaveDialog} from '../../../components/LeaveDialog';
import {SampleWorkspace} from '../../../components/practice/SampleWorkspace';
import {frameHead} from '../../../core/practice/framing';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import {usePatientText} from '../../../hooks/usePatientText';
import {usePlacement} from '../usePlacement';
import {CallPanel} from './CallPanel';
import {ElapsedTime} from './ElapsedTime';
import {TestPrompt} from './TestPrompt';
import {TestResult} from './TestResult';
import {useTimedTest} from './useTimedTest';

function TestWorkspace({test}) {
  const {t} = useTranslation();
  const {system, sample, code, points} = test;
  // The patient's name would give the calls away to anyone who has read the teaching notes.
  const identity = usePatientText().describeIdentity(sample);
  const placement = usePlacement({sample, code, point: points[code], onChange: test.setPoint});
  const markers = useMemo(() => Object.entries(points).map(([id, point]) => ({id, ...point})), [points]);
  const stage = code ? placement : {viewerProps: {markers}};
  return (
    <SampleWorkspace
      testID="practiceTestScreen"
      isModal
      sample={sample}
      title={t('practice.test.title', {system: system.name})}
      subtitle={identity}
      status={<ElapsedTime startTime={test.startTime} />}
      panel={code ? <TestPrompt test={test} /> : <CallPanel test={test} />}
      stepKey={test.index}
      {...stage}
      viewerProps={{
        ...stage.viewerProps,
        label: t('tracing.viewer.label', {name: identity}),
        focusRectangle: frameHead(sample, TEST_VIEW_CODES),
      }}
    />
  );
}

export function PracticeTestScreen({route: {params}}) {
  const {t} = useTranslation();
  const test = useTimedTest(getSystem(params.systemId), getSample(params.sampleId));
  const guard = useLeaveGuard(!test.result && Object.keys(test.points).length > 0);
  return (
    <>
      {test.result ? <TestResult test={test} /> : <TestWorkspace test={test} />}
      <LeaveDialog
        guard={guard}
        title={t('practice.test.leaveTitle')}
        message={t('practice.test.leaveMessage')}
        confirmLabel={t('practice.test.leave')}
        cancelLabel={t('practice.test.stay')}
      />
    </>
  );
}
