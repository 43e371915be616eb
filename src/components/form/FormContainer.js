import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useCallback, useContext, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import ActionBar from '../ActionBar';
import ContentColumn from '../ContentColumn';
import { FormScrollContext } from './FormScrollContext';

/** The scrolling body of a form. It keeps the focused field and `actions` above the keyboard. */
export default function FormContainer({ actions, maxWidth, centered = false, children }) {
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_, y) => {
      scrollViewRef.current.scrollTo({ y: Math.max(0, y - spacing.xxl) });
    });
  }, []);

  return (
    <View style={styles.container}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={actionBarHeight + spacing.xl}
        extraKeyboardSpace={-tabBarHeight}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          centered && styles.centered,
          !actions && { paddingBottom: bottomInset },
        ]}
      >
        <ContentColumn ref={contentRef} maxWidth={maxWidth}>
          <FormScrollContext value={scrollToView}>{children}</FormScrollContext>
        </ContentColumn>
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
