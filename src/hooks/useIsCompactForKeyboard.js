import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const MIN_UNCOVERED_HEIGHT = 560;

/** Returns true while a keyboard leaves so little of the window that a screen should drop bars. */
export function useIsCompactForKeyboard() {
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return keyboardHeight > 0 && height - keyboardHeight < MIN_UNCOVERED_HEIGHT;
}
