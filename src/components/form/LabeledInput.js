import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { MAX_FONT_SCALE } from '../../constants/theme';
import { useColors, useThemedStyles } from '../../hooks/useThemedStyles';
import FieldMessage from './FieldMessage';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

// An iOS number pad has no return key. With this hint, React Native adds a Done bar above it.
const NUMBER_PAD = { enterKeyHint: 'done' };

const INPUT_PROPS_BY_TYPE = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  identifier: { autoCapitalize: 'characters', autoCorrect: false },
  multiline: { multiline: true },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  password: VERBATIM,
  phone: { ...NUMBER_PAD, inputMode: 'tel' },
  integer: { ...NUMBER_PAD, inputMode: 'numeric' },
  decimal: { ...NUMBER_PAD, inputMode: 'decimal' },
  oneTimeCode: { ...NUMBER_PAD, inputMode: 'numeric', autoComplete: 'one-time-code' },
};

/** A text input with its label and message. `type` selects the keyboard. */
export default function LabeledInput({
  label,
  type = 'text',
  errorMessage,
  hint,
  style,
  ...inputProps
}) {
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        accessibilityHint={errorMessage ?? hint}
        error={Boolean(errorMessage)}
        // The accent is red, and would make a focused field look refused.
        activeOutlineColor={colors.text}
        selectionColor={colors.inputBorder}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        contentStyle={type === 'multiline' ? styles.multilineContent : styles.content}
        {...INPUT_PROPS_BY_TYPE[type]}
        {...inputProps}
      />
      <FieldMessage errorMessage={errorMessage} hint={hint} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    input: { backgroundColor: colors.surface },
    content: { minWidth: 0 },
    multilineContent: { minHeight: 104 },
  });
