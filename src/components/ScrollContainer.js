import { RefreshControl, ScrollView } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import ContentColumn from './ContentColumn';

/** The scrolling body of a screen that is not a form. `onRefresh` enables pull to refresh. */
export default function ScrollContainer({ maxWidth, refreshing = false, onRefresh, children }) {
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
      refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}
    >
      <ContentColumn maxWidth={maxWidth}>{children}</ContentColumn>
    </ScrollView>
  );
}
