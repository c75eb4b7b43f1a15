import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {buildAttemptShapes, buildPairShapes} from '../../core/practice/attemptShapes';
import {darkPalette} from '../../theme/colors';

const NO_ATTEMPTS = [];

/** Returns a viewer's `buildOverlay` that draws `selectedAttempt` in detail or, without one, all of `attempts`. */
export function useAttemptOverlay(selectedAttempt, attempts = NO_ATTEMPTS) {
  const {t} = useTranslation();
  return useCallback(
    (view, viewport) => {
      const labels = {reference: t('practice.figure.reference'), learner: t('practice.figure.learner')};
      return selectedAttempt
        ? buildAttemptShapes(selectedAttempt, {view, viewport, palette: darkPalette, labels})
        : buildPairShapes(attempts, view, darkPalette);
    },
    [selectedAttempt, attempts, t],
  );
}
