import {useNavigation} from '@react-navigation/native';
import {getLandmark} from '../catalog/landmarks';
import {LinkChips} from './LinkChips';

/** The code and name of each of the placed landmarks `codes`, as links to their pages or to `onOpen(code)`. */
export function LandmarkLinks({codes, onOpen}) {
  const navigation = useNavigation();
  const links = codes.map((code) => ({id: code, label: code, detail: getLandmark(code).name}));
  const openLandmark = (code) => navigation.push('landmark', {code});
  return <LinkChips links={links} onOpen={onOpen ?? openLandmark} />;
}
