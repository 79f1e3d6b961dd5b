import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { RADIUS, SPACE } from '../theme/theme.ts';
import { Action } from './action.tsx';
import { pressOnce } from './press-once.ts';
import { Words } from './words.tsx';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(async () => false);

/** Asks a yes-or-no question. On iOS it draws under an open `Sheet`, so close that first or ask inline. */
export const useConfirm = (): Confirm => useContext(ConfirmContext);

function Asking({ question, answer }: { question: Question; answer: (yes: boolean) => void }) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = question;
  const dialog = (
    <View
      aria-modal
      role="alertdialog"
      aria-label={title}
      // It takes a browser's focus itself, so that Enter does not confirm unread.
      tabIndex={-1}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <Dialog visible onDismiss={pressOnce(() => answer(false))} style={styles.dialog}>
        <Dialog.Content style={styles.words}>
          <ScrollView contentContainerStyle={styles.gap} alwaysBounceVertical={false}>
            <Words size="heading">{title}</Words>
            <Words>{message}</Words>
          </ScrollView>
        </Dialog.Content>
        <Dialog.Actions style={styles.actions}>
          <Action
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
          <Action kind="quiet" label={cancelLabel} onPress={() => answer(false)} />
        </Dialog.Actions>
      </Dialog>
    </View>
  );
  // A question often follows a sheet or a file picker, and iOS drops a modal while another closes.
  if (Platform.OS === 'ios') return dialog;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      {dialog}
    </Modal>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<Question & { resolve: (yes: boolean) => void }>();
  const confirm = useCallback<Confirm>((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setOpen({ ...question, resolve }));
  }, []);
  function answer(yes: boolean) {
    open?.resolve(yes);
    setOpen(undefined);
  }
  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && <Asking question={open} answer={answer} />}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  layer: { outlineWidth: 0, outlineStyle: 'solid' },
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 420, borderRadius: RADIUS },
  words: { maxHeight: 320 },
  gap: { gap: SPACE.md },
  actions: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: SPACE.sm,
    paddingBottom: SPACE.md,
  },
});
