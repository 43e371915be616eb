import { StyleSheet } from 'react-native';

import ContentColumn from '../../components/ContentColumn';
import { spacing } from '../../constants/theme';

/** Aligns one item of a virtualized list with the `ContentColumn` of the list's header. */
export default function ListItemColumn({ children }) {
  return <ContentColumn style={styles.column}>{children}</ContentColumn>;
}

const styles = StyleSheet.create({
  column: { paddingTop: 0, paddingBottom: spacing.sm },
});
