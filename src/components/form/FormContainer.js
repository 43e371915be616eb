import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import ActionBar from '../ActionBar';
import ContentColumn from '../ContentColumn';

/** The scrolling body of a form. It keeps the focused field and `actions` above the keyboard. */
export default function FormContainer({ actions, maxWidth, centered = false, children }) {
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  return (
    <View style={styles.container}>
      <KeyboardAwareScrollView
        bottomOffset={actionBarHeight + spacing.xl}
        extraKeyboardSpace={-tabBarHeight}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          centered && styles.centered,
          !actions && { paddingBottom: bottomInset },
        ]}
      >
        <ContentColumn maxWidth={maxWidth}>{children}</ContentColumn>
      </KeyboardAwareScrollView>
      {actions ? (
        // The keyboard covers the tab bar and the home bar, so the action bar rises that much less.
        <KeyboardStickyView offset={{ opened: tabBarHeight + bottomInset }}>
          <ActionBar onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}>
            {actions}
          </ActionBar>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
