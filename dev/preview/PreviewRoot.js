import {loadAsync} from 'expo-font';
import {useEffect, useState} from 'react';
import {flushSync} from 'react-dom';
import {App} from '../../js/App';
import {fontFamilies} from '../../js/theme/fonts';
import {openBrowserDevice} from './browserDevice';
import {ControlPanel} from './ControlPanel';
import {createPreview} from './createPreview';

// On a phone the native projects register these files.
const FONT_FILES = {
  [fontFamilies[400]]: require('../../js/fonts/Inter-Regular.ttf'),
  [fontFamilies[500]]: require('../../js/fonts/Inter-Medium.ttf'),
  [fontFamilies[600]]: require('../../js/fonts/Inter-SemiBold.ttf'),
  [fontFamilies[700]]: require('../../js/fonts/Inter-Bold.ttf'),
};

/** Runs the app on the fake device, and publishes the device's controls as `window.preview`. */
export function PreviewRoot({hasControlPanel}) {
  const [launch, setLaunch] = useState({count: 0, appProps: null});
  const [preview, setPreview] = useState(null);

  useEffect(() => {
    async function mountApp(appProps) {
      flushSync(() => setLaunch(({count}) => ({count: count + 1, appProps})));
    }
    async function startPreview() {
      const [device] = await Promise.all([openBrowserDevice(), loadAsync(FONT_FILES)]);
      const controls = createPreview(device, mountApp);
      await controls.launchApp();
      setPreview(controls);
      window.preview = controls;
    }
    startPreview();
  }, []);

  return (
    <>
      {launch.appProps && <App key={launch.count} {...launch.appProps} />}
      {hasControlPanel && preview && <ControlPanel key={`panel${launch.count}`} preview={preview} />}
    </>
  );
}
