import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {dismissHint, selectIsHintDismissed} from '../../state/settings';

const HINT_ID = 'tracing';
const HINTED_POINT_COUNT = 2;

/**
 * Returns the props of the hint for the first two points, which have no guided view, or null. On first use it explains
 * the gestures; later it asks for a zoom, because a tap on the whole image can be off by 0.5 mm.
 */
export function usePlacementHint(placedCount, inputMode) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isDismissed = useSelector((state) => selectIsHintDismissed(state, HINT_ID));
  const [initialCount] = useState(placedCount);
  const [isClosed, setIsClosed] = useState(false);
  const isLearned = placedCount - initialCount >= HINTED_POINT_COUNT;
  useEffect(() => {
    if (isLearned && !isDismissed) {
      dispatch(dismissHint(HINT_ID));
    }
  }, [dispatch, isLearned, isDismissed]);

  if (isClosed || placedCount >= HINTED_POINT_COUNT) {
    return null;
  }
  const tool = inputMode === 'stylus' ? 'stylus' : 'finger';
  const topic = isDismissed ? 'zoom' : tool;
  const closeHint = () => {
    setIsClosed(true);
    dispatch(dismissHint(HINT_ID));
  };
  return {
    icon: 'lightbulb-outline',
    title: t(`tracing.hint.${topic}.title`),
    message: t(`tracing.hint.${topic}.message`),
    onDismiss: closeHint,
  };
}
