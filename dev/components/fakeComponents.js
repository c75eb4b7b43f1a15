import {ScrollView} from 'react-native';
import {FakeDatePicker} from './FakeDatePicker';
import {FakePdfViewer} from './FakePdfViewer';

// Neither a browser nor Jest has an on-screen keyboard to avoid.
function KeyboardProvider({children}) {
  return children;
}

function KeyboardAwareScrollView({bottomOffset, ...scrollViewProps}) {
  return <ScrollView {...scrollViewProps} />;
}

export const fakeComponents = {
  PdfViewer: FakePdfViewer,
  DatePicker: FakeDatePicker,
  KeyboardProvider,
  KeyboardAwareScrollView,
};
