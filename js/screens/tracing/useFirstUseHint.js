import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {dismissHint, selectIsHintDismissed} from '../../state/settings';

const HINT_ID = 'tracing';
const HINTED_POINT_COUNT = 2;

/** Returns the props of the notice that explains the gestures, or null once it is dismissed or two points are placed. */
export function useFirstUseHint(placedCount, inputMode) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isDismissed = useSelector((state) => selectIsHintDismissed(state, HINT_ID));
  const [initialCount] = useState(placedCount);
  const isLearned = placedCount - initialCount >= HINTED_POINT_COUNT;
  useEffect(() => {
    if (isLearned && !isDismissed) {
      dispatch(dismissHint(HINT_ID));
    }
  }, [dispatch, isLearned, isDismissed]);

  if (isDismissed || placedCount >= HINTED_POINT_COUNT) {
    return null;
  }
  const tool = inputMode === 'stylus' ? 'stylus' : 'finger';
  return {
    icon: 'lightbulb-outline',
    title: t(`tracing.hint.${tool}.title`),
    message: t(`tracing.hint.${tool}.message`),
    onDismiss: () => dispatch(dismissHint(HINT_ID)),
  };
}
