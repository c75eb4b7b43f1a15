import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {extractHtml} from '../pdfGenerator.fake';

/** Shows the HTML that the fake PDF generator stored at `uri`. */
export function FakePdfViewer({uri, style, onLoad, onError}) {
  const [html, setHtml] = useState('');
  const reportLoad = useEffectEvent(() => onLoad?.(1));
  const reportError = useEffectEvent((error) => onError?.(error));

  useEffect(() => {
    async function loadHtml() {
      const fileText = await (await fetch(uri)).text();
      if (fileText === '') {
        throw new Error(`The file at ${uri} is empty or missing.`);
      }
      setHtml(extractHtml(fileText));
    }
    loadHtml().then(
      () => reportLoad(),
      (error) => reportError(error),
    );
  }, [uri]);

  return (
    <View style={style}>
      <iframe title="PDF" srcDoc={html} style={frameStyle} />
    </View>
  );
}

const frameStyle = {flex: 1, width: '100%', border: 0, background: 'white'};
