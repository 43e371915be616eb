import { useContext, useImperativeHandle, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import AppIconButton from '../AppIconButton';
import AppText from '../AppText';
import Icon from '../Icon';
import PressableOpacity from '../PressableOpacity';
import FieldMessage from './FieldMessage';
import { FormScrollContext } from './FormScrollContext';

/** Looks like a text input and opens a picker. `onClear` adds a clear button while `text` is set. */
export default function SelectButton({
  ref,
  label,
  text,
  icon,
  onPress,
  onClear,
  errorMessage,
  hint,
}) {
  const styles = useThemedStyles(createStyles);
  const scrollToView = useContext(FormScrollContext);
  const viewRef = useRef(null);
  const isClearable = Boolean(text && onClear);
  const labelColor = errorMessage ? 'danger' : 'textSecondary';

  // react-hook-form focuses the first refused field, which scrolls only a text input into view.
  useImperativeHandle(ref, () => ({ focus: () => scrollToView?.(viewRef.current) }));

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View ref={viewRef}>
      <View style={[styles.outline, errorMessage && styles.errorOutline]}>
        <PressableOpacity
          aria-label={text ? `${label}, ${text}` : label}
          onPress={handlePress}
          style={styles.button}
        >
          <AppText color={text ? 'text' : labelColor} style={styles.text}>
            {text || label}
          </AppText>
          {!isClearable && <Icon name={icon} style={styles.icon} />}
        </PressableOpacity>
        {isClearable && (
          <AppIconButton icon="close" size={20} label={`Clear ${label}`} onPress={onClear} />
        )}
        {text ? (
          <View aria-hidden style={styles.floatingLabel}>
            <AppText variant="small" color={labelColor} maxFontSizeMultiplier={1.5}>
              {label}
            </AppText>
          </View>
        ) : null}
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
      minHeight: sizes.touchTarget,
      paddingLeft: spacing.md - 1,
    },
    text: { flex: 1, paddingVertical: spacing.sm + spacing.xs },
    icon: { marginLeft: spacing.xs, marginRight: spacing.sm + spacing.xs },
    floatingLabel: {
      position: 'absolute',
      top: 0,
      left: spacing.sm,
      backgroundColor: colors.surface,
      paddingHorizontal: 6,
      pointerEvents: 'none',
      transform: [{ translateY: '-50%' }],
    },
  });
