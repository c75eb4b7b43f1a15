import {useTranslation} from 'react-i18next';
import {isTracingMirrored} from '../../catalog/anatomy';
import {getLandmark} from '../../catalog/landmarks';
import {GuideSketch} from '../../components/anatomy/GuideSketch';

/** The guide sketch of the prompted landmark, facing the way that the tracing does. */
export function PromptSketch({session: {code, points}, width, height}) {
  const {t} = useTranslation();
  const label = t('tracing.sketch', {name: getLandmark(code).name});
  return <GuideSketch code={code} isMirrored={isTracingMirrored(points)} width={width} height={height} label={label} />;
}
