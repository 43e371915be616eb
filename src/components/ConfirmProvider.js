import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmContext } from '../context/ConfirmContext';
import AppButton from './AppButton';
import AppDialog from './AppDialog';
import AppText from './AppText';

export default function ConfirmProvider({ children }) {
  // `options` outlives `isVisible`, so that the text stays while the dialog fades out.
  const [options, setOptions] = useState({});
  const [isVisible, setIsVisible] = useState(false);
  const resolveRef = useRef(null);

  const confirm = useCallback((nextOptions) => {
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    setIsVisible(true);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleAnswer(isConfirmed) {
    setIsVisible(false);
    resolveRef.current(isConfirmed);
  }

  const { title, message, confirmLabel = 'OK', cancelLabel = 'Cancel' } = options;
  return (
    <ConfirmContext value={confirm}>
      {children}
      <AppDialog
        visible={isVisible}
        title={title}
        onDismiss={() => handleAnswer(false)}
        actions={
          <>
            {cancelLabel !== null && (
              <AppButton variant="text" label={cancelLabel} onPress={() => handleAnswer(false)} />
            )}
            <AppButton label={confirmLabel} onPress={() => handleAnswer(true)} />
          </>
        }
      >
        {message ? <AppText color="textSecondary">{message}</AppText> : null}
      </AppDialog>
    </ConfirmContext>
  );
}
