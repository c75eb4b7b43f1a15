import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {useMeasuredSize} from '../../js/hooks/useMeasuredSize';
import {extractHtml} from '../pdfGenerator.fake';

const SHEET_WIDTH = 840;

// A PDF viewer fits the sheets to its width and separates them.
const getViewerStyle = (width) =>
  `<style>html{width:${Math.max(width, SHEET_WIDTH)}px;height:0;transform-origin:0 0;transform:scale(${Math.min(1, width / SHEET_WIDTH)})}body{background:none}.page{margin:20px 0;background:white}</style>`;

/** Shows the HTML that the fake PDF generator stored at `uri`. */
export function FakePdfViewer({uri, style, onError}) {
  const [html, setHtml] = useState('');
  const [size, measureProps] = useMeasuredSize();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    async function loadHtml() {
      const fileText = await (await fetch(uri)).text();
      if (fileText === '') {
        throw new Error(`The file at ${uri} is empty or missing.`);
      }
      setHtml(extractHtml(fileText));
    }
    loadHtml().catch((error) => reportError(error));
  }, [uri]);

  return (
    <View {...measureProps} style={style}>
      {size && <iframe title="PDF" srcDoc={html + getViewerStyle(size.width)} style={frameStyle} />}
    </View>
  );
}

const frameStyle = {flex: 1, width: '100%', border: 0};
