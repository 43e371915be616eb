import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { fonts, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../constants/theme';
import { useColors, useThemedStyles } from '../hooks/useThemedStyles';
import AppIconButton from './AppIconButton';
import Icon from './Icon';

export default function SearchBox({ value, onChangeText, label = 'Search', style, ...inputProps }) {
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focusedBox, style]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        autoCapitalize="none"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <AppIconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.card,
      borderWidth: 1,
      paddingLeft: spacing.sm + spacing.xs,
    },
    focusedBox: { borderColor: colors.text },
    input: {
      flex: 1,
      minWidth: 0,
      outlineStyle: 'solid',
      outlineWidth: 0,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
    },
  });
