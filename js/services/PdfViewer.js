import Pdf from 'react-native-pdf';

const FIT_POLICY_WIDTH = 0;

export function PdfViewer({uri, style, onError}) {
  return <Pdf source={{uri}} style={style} fitPolicy={FIT_POLICY_WIDTH} onError={onError} />;
}
