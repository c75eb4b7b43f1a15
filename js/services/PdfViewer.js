import Pdf from 'react-native-pdf';

export function PdfViewer({uri, style, onLoad, onError}) {
  return (
    <Pdf
      source={{uri}}
      style={style}
      fitPolicy={0}
      onLoadComplete={(pageCount) => onLoad?.(pageCount)}
      onError={onError}
    />
  );
}
