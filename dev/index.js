import {registerRootComponent} from 'expo';
import {emulateFontScale} from './emulateFontScale';
import {PreviewRoot} from './preview/PreviewRoot';

const parameters = new URLSearchParams(window.location.search);

emulateFontScale(Number(parameters.get('fontScale') ?? 1));

registerRootComponent(() => <PreviewRoot hasControlPanel={parameters.get('controls') !== 'off'} />);
