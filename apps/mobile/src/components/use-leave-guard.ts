import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from './confirm.tsx';

const DISCARD = {
  title: 'Discard your edits?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
};

/** Asks before the screen closes on unsaved edits. Call the returned function to let it close after a save. */
export function useLeaveGuard(unsaved: boolean, wording = DISCARD): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      released.current ||
      (await confirm({
        ...wording,
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return () => {
    released.current = true;
  };
}
