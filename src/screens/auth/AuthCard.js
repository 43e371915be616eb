import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import FormContainer from '../../components/form/FormContainer';
import Icon from '../../components/Icon';
import Logo from '../../components/Logo';
import { fixedColors, radii, sizes, spacing } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';

const BACKDROP_COLORS = [fixedColors.backdropStart, fixedColors.backdropEnd];

/** A centered card on the dark backdrop. It shows `icon` above the title, or else the logo. */
export default function AuthCard({ icon, title, subtitle, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={BACKDROP_COLORS}
      locations={[0, 0.65]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[styles.backdrop, { paddingTop: insets.top }]}
    >
      <FormContainer centered maxWidth={sizes.dialogMaxWidth}>
        <View style={styles.card}>
          <View style={styles.heading}>
            {icon ? (
              <View style={styles.iconFrame}>
                <Icon name={icon} size={36} color="onAccentSurface" />
              </View>
            ) : (
              <Logo />
            )}
            <AppText variant={icon ? 'headline' : 'display'} align="center" role="heading">
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center">
              {subtitle}
            </AppText>
          </View>
          {children}
        </View>
      </FormContainer>
    </LinearGradient>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    backdrop: { flex: 1 },
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    heading: { alignItems: 'center', gap: spacing.sm },
    iconFrame: {
      padding: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.accentSurface,
    },
  });
