import {useTranslation} from 'react-i18next';
import {getGlossaryEntry} from '../../catalog/glossary';
import {AppBar} from '../../components/AppBar';
import {Screen} from '../../components/Screen';
import {LandmarkPage} from './LandmarkPage';

export function LandmarkScreen({route}) {
  const {code} = route.params;
  const {t} = useTranslation();
  const {isConstructed} = getGlossaryEntry(code);
  return (
    <Screen testID="landmarkScreen">
      <AppBar title={t(isConstructed ? 'library.landmark.constructedTitle' : 'library.landmark.title')} />
      <LandmarkPage code={code} />
    </Screen>
  );
}
