import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';

/** Holds back any navigation away from the screen while `isDirty`, until the user confirms or `release` is called. */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(isDirty, ({data: {action}}) => {
    if (isReleasedRef.current) {
      navigation.dispatch(action);
    } else {
      setHeldAction(action);
    }
  });

  return {
    isAsking: heldAction !== null,
    cancelLeave: () => setHeldAction(null),
    confirmLeave() {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
    release() {
      isReleasedRef.current = true;
    },
  };
}
