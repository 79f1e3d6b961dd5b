import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { Portal, Surface } from 'react-native-paper';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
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

/** Asks a yes-or-no question. It draws under an open `Sheet`, so close that first or ask inline. */
export const useConfirm = (): Confirm => useContext(ConfirmContext);

/** Paper's own Dialog is not used, because its animation logs a warning in a browser. */
function Dialog({ question, answer }: { question: Question; answer: (yes: boolean) => void }) {
  const { scrim, card } = usePalette();
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = question;
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      answer(false);
      return true;
    });
    return () => back.remove();
  }, [answer]);
  return (
    <View
      aria-modal
      role="alertdialog"
      aria-label={title}
      style={[styles.backdrop, { backgroundColor: scrim }]}
    >
      <Surface elevation={0} style={[styles.dialog, { backgroundColor: card }]}>
        <Words size="heading">{title}</Words>
        <Words>{message}</Words>
        <Action
          kind={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
        <Action kind="quiet" label={cancelLabel} onPress={() => answer(false)} />
      </Surface>
    </View>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<Question & { resolve: (yes: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setOpen({ ...question, resolve })),
    [],
  );
  function answer(yes: boolean) {
    open?.resolve(yes);
    setOpen(undefined);
  }
  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Portal>
          <Dialog question={open} answer={answer} />
        </Portal>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '88%',
    maxWidth: 420,
    gap: SPACE.md,
    padding: SPACE.xl,
    paddingBottom: SPACE.md,
    borderRadius: RADIUS,
  },
});
