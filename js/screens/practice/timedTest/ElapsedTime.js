import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {formatDuration} from '../../../core/format/formatDuration';
import {getElapsedSeconds} from './useTimedTest';

const POLL_INTERVAL_MS = 250;

export function ElapsedTime({startTime}) {
  const {t} = useTranslation();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds(getElapsedSeconds(startTime)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startTime]);
  const time = formatDuration(seconds);
  return (
    <AppText
      role="timer"
      aria-label={t('practice.test.elapsed', {time})}
      variant="label"
      color="highlight"
      isTabular
      maxFontSizeMultiplier={1.2}>
      {time}
    </AppText>
  );
}
