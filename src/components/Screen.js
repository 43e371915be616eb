import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../hooks/useThemedStyles';
import AppHeader from './AppHeader';

/** The app header above `children`. Every other prop goes to `AppHeader`. */
export default function Screen({ children, ...headerProps }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.screen}>
      <AppHeader {...headerProps} />
      {children}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  });
