import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {getLandmark} from '../../catalog/landmarks';
import {selectSettings} from '../../state/settings';

const UNGUIDED_POINT_COUNT = 2;

/**
 * The first two points have no guided view, so a tap places them on the whole image. Returns `recordCoarsePoint(point)`
 * for such a tap, and `closeUpNotice`, which offers to show each of them at the guided zoom: straight after the second
 * point and again at the end, until it has been shown or moved.
 */
export function useCloseUpNotice({points, code, isComplete, showPrompt}) {
  const {t} = useTranslation();
  const {isGuidedViewEnabled} = useSelector(selectSettings);
  const [coarsePoints, setCoarsePoints] = useState([]);
  const pointCount = Object.keys(points).length;

  const recordCoarsePoint = (point) => {
    if (pointCount < UNGUIDED_POINT_COUNT) {
      setCoarsePoints([...coarsePoints, {code, ...point}]);
    }
  };
  const isUnchanged = (point) => points[point.code]?.x === point.x && points[point.code].y === point.y;
  const coarsePoint = coarsePoints.find((point) => point.code !== code && isUnchanged(point));
  const isOffered = isGuidedViewEnabled && coarsePoint && (pointCount === UNGUIDED_POINT_COUNT || isComplete);
  const closeUpNotice = isOffered && {
    id: 'closeUp',
    icon: 'magnify-plus-outline',
    color: 'primary',
    title: t('tracing.notices.closeUp', {name: getLandmark(coarsePoint.code).name}),
    message: t('tracing.notices.closeUpMessage'),
    onPress: () => {
      setCoarsePoints(coarsePoints.filter((point) => point !== coarsePoint));
      showPrompt(coarsePoint.code);
    },
  };
  return {recordCoarsePoint, closeUpNotice};
}
