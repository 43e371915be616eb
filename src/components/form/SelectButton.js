import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import AppIconButton from '../AppIconButton';
import AppText from '../AppText';
import Icon from '../Icon';
import FieldMessage from './FieldMessage';

/** Looks like a text input and opens a picker. `onClear` adds a clear button while `text` is set. */
export default function SelectButton({ label, text, icon, onPress, onClear, errorMessage, hint }) {
  const styles = useThemedStyles(createStyles);
  const isClearable = Boolean(text && onClear);

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View>
      <View style={[styles.outline, errorMessage && styles.errorOutline]}>
        <Pressable
          role="button"
          aria-label={text ? `${label}, ${text}` : label}
          onPress={handlePress}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <View style={styles.text}>
            <AppText variant={text ? 'small' : 'body'} color="textSecondary">
              {label}
            </AppText>
            {text ? <AppText>{text}</AppText> : null}
          </View>
          {!isClearable && <Icon name={icon} style={styles.icon} />}
        </Pressable>
        {isClearable && (
          <AppIconButton icon="close" size={20} label={`Clear ${label}`} onPress={onClear} />
        )}
      </View>
      <FieldMessage errorMessage={errorMessage} hint={hint} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    // The margin and height equal those of Paper's outlined input, so the two align in a row.
    outline: {
      flexDirection: 'row',
      alignItems: 'center',
      marginTop: 6,
      backgroundColor: colors.surface,
      borderColor: colors.inputBorder,
      borderRadius: radii.control,
      borderWidth: 1,
    },
    errorOutline: { borderColor: colors.danger, borderWidth: 2 },
    button: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 48,
      paddingLeft: spacing.md,
    },
    pressed: { opacity: 0.6 },
    text: { flex: 1, paddingVertical: spacing.xs },
    icon: { marginRight: spacing.sm + spacing.xs },
  });
