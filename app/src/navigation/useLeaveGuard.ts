import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** Whether an attempt to leave awaits the user's answer. */
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Call after saving and before navigating, so that the navigation is not intercepted. */
  allowLeave: () => void;
}

/** While `hasUnsavedChanges`, intercepts every way to leave the screen: buttons, back swipe and Android's back button. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    confirmLeave: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(null),
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
