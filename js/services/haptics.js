import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  placement: 'impactLight',
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
};

export const haptics = {trigger: (kind) => HapticFeedback.trigger(FEEDBACK_TYPES[kind])};
