import { createContext, use, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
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
          <QuestionDialog {...question} onAnswer={handleAnswer} />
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
