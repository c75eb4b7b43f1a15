import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ViewerNotice} from '../../components/viewer/ViewerNotice';
import {dismissHint, selectIsHintDismissed} from '../../state/settings';

const HINT_ID = 'tracing';
const PLACEMENTS_UNTIL_DISMISSAL = 2;

/** Explains the gestures until the user dismisses it or has placed two points. */
export function FirstUseHint({placedCount, inputMode}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isDismissed = useSelector((state) => selectIsHintDismissed(state, HINT_ID));
  const [initialCount] = useState(placedCount);
  const isLearned = placedCount - initialCount >= PLACEMENTS_UNTIL_DISMISSAL;
  useEffect(() => {
    if (isLearned && !isDismissed) {
      dispatch(dismissHint(HINT_ID));
    }
  }, [dispatch, isLearned, isDismissed]);

  // With more points on the image, the hint could cover the region that the guided view shows.
  if (isDismissed || placedCount >= PLACEMENTS_UNTIL_DISMISSAL) {
    return null;
  }
  const tool = inputMode === 'stylus' ? 'stylus' : 'finger';
  return (
    <ViewerNotice
      icon="lightbulb-outline"
      title={t(`tracing.hint.${tool}.title`)}
      message={t(`tracing.hint.${tool}.message`)}
      onDismiss={() => dispatch(dismissHint(HINT_ID))}
    />
  );
}
