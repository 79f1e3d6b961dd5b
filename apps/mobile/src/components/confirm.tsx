import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette } from '../theme/theme.ts';
import { Action } from './action.tsx';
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

/** Paper's own Dialog is not used, because its animation logs a warning in a browser. */
function Dialog({ question, answer }: { question: Question; answer: (yes: boolean) => void }) {
  const { scrim, card } = usePalette();
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = question;
  const dialog = (
    <View
      aria-modal
      role="alertdialog"
      aria-label={title}
      // It takes a browser's focus itself, so that Enter does not confirm unread.
      tabIndex={-1}
      onAccessibilityEscape={() => answer(false)}
      style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: scrim }]}
    >
      <ScrollView
        style={[styles.dialog, { backgroundColor: card }]}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <Words size="heading">{title}</Words>
        <Words>{message}</Words>
        <Action
          kind={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
        <Action kind="quiet" label={cancelLabel} onPress={() => answer(false)} />
      </ScrollView>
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
      {open && <Dialog question={open} answer={answer} />}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  dialog: { flexGrow: 0, width: '88%', maxWidth: 420, maxHeight: '85%', borderRadius: RADIUS },
  content: { gap: SPACE.md, padding: SPACE.xl, paddingBottom: SPACE.md },
});
