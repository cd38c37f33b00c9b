import { createContext, use, useMemo, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { QuestionDialog } from '../components/QuestionDialog.js';

const DialogContext = createContext(null);

export function DialogProvider({ children }) {
  const [question, setQuestion] = useState(null);

  const dialogs = useMemo(() => {
    function askQuestion(options) {
      Keyboard.dismiss();
      return new Promise((resolve) => setQuestion({ ...options, resolve }));
    }
    return {
      askConfirmation: async (options) => (await askQuestion(options)) !== null,
      askReason: (options) => askQuestion({ ...options, needsReason: true }),
    };
  }, []);

  function handleAnswer(answer) {
    setQuestion(null);
    question.resolve(answer);
  }

  return (
    <DialogContext value={dialogs}>
      {children}
      {question && (
        <Portal>
          <KeyboardAvoidingView behavior="padding" style={styles.filling}>
            {/* Paper's Modal is positioned absolutely, so it ignores its parent's padding. */}
            <View style={styles.filling}>
              <QuestionDialog {...question} onAnswer={handleAnswer} />
            </View>
          </KeyboardAvoidingView>
        </Portal>
      )}
    </DialogContext>
  );
}

/**
 * Returns `askConfirmation(options)`, which resolves to a boolean, and `askReason(options)`, which
 * resolves to the typed reason or null. `options` is `{ title, message?, confirmLabel, cancelLabel?,
 * isDestructive?, suggestions? }`. A dialog shows behind an open BottomSheet, so close that first.
 */
export function useDialogs() {
  return use(DialogContext);
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
});
