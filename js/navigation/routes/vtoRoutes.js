import {VtoScreen} from '../../screens/vto/VtoScreen';

// The swipe-back gesture would compete with dragging a segment.
export const vtoRoutes = {vto: {component: VtoScreen, options: {gestureEnabled: false}}};
