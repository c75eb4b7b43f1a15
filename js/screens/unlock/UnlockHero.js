import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {SAMPLE_IMAGES} from '../../image/sampleImages';

export function UnlockHero({width, height}) {
  const {t} = useTranslation();
  return <Image source={SAMPLE_IMAGES.adam.image} alt={t('patients.unlock.figure')} style={{width, height}} />;
}
