import {useTranslation} from 'react-i18next';
import {getLandmark} from '../../../catalog/landmarks';
import {AppText} from '../../../components/AppText';
import {FigureLegend} from '../../../components/practice/FigureLegend';
import {SampleWorkspace} from '../../../components/practice/SampleWorkspace';
import {useAttemptOverlay} from '../../../components/practice/useAttemptOverlay';
import {frameAttempt, widenForTablet} from '../../../core/practice/framing';
import {useLayout} from '../../../hooks/useLayout';
import {usePlacement} from '../usePlacement';
import {RoundPanel} from './RoundPanel';
import {RoundSummary} from './RoundSummary';
import {useRound} from './useRound';

function RoundWorkspace({round, mode}) {
  const {t} = useTranslation();
  const {isTablet} = useLayout();
  const {step, steps, index, point, feedback} = round;
  const {sample, code} = step;
  const placement = usePlacement({sample, code, point, onChange: round.setPoint});
  const buildOverlay = useAttemptOverlay(feedback);
  const stage = feedback ? {notice: <FigureLegend ids={['area']} />, viewerProps: {buildOverlay}} : placement;
  const focusRectangle = widenForTablet(feedback ? frameAttempt(sample, feedback) : step.searchRectangle, isTablet);
  const position = (
    <AppText variant="small" color="textSecondary" isTabular maxFontSizeMultiplier={1.2}>
      {t('practice.round.position', {number: index + 1, total: steps.length})}
    </AppText>
  );
  return (
    <SampleWorkspace
      testID="practiceRoundScreen"
      isModal
      sample={sample}
      title={getLandmark(code).name}
      subtitle={t(`practice.round.subtitle.${mode}`, {name: sample.label})}
      status={position}
      panel={<RoundPanel round={round} />}
      {...stage}
      viewerProps={{...stage.viewerProps, focusRectangle}}
    />
  );
}

/** `items` are the round's `{code, sampleId}`, and `poolCodes` the landmarks that the next round draws on. */
export function PracticeRoundScreen({route}) {
  const {items, mode, poolCodes} = route.params;
  const round = useRound(items);
  return round.step ? (
    <RoundWorkspace round={round} mode={mode} />
  ) : (
    <RoundSummary attempts={round.attempts} poolCodes={poolCodes} />
  );
}
