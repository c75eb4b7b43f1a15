import {BlumEditorScreen} from '../../screens/blumEditor/BlumEditorScreen';

export const systemRoutes = {
  blumEditor: {component: BlumEditorScreen},
};
