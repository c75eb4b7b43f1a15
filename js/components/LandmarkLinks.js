import {useNavigation} from '@react-navigation/native';
import {getLandmark} from '../catalog/landmarks';
import {LinkChips} from './LinkChips';

/** The code and name of each of the placed landmarks `codes`, as links to their pages. */
export function LandmarkLinks({codes}) {
  const navigation = useNavigation();
  const links = codes.map((code) => ({id: code, label: code, detail: getLandmark(code).name}));
  return <LinkChips links={links} onOpen={(code) => navigation.push('landmark', {code})} />;
}
