import { StyleSheet, View } from 'react-native';

import { radii } from '../constants/theme';
import { useColors } from '../hooks/useThemedStyles';
import Icon from './Icon';

/** An icon on a tinted square. `tone` is neutral, success, warning, info or danger. */
export default function ToneIcon({ name, tone }) {
  const colors = useColors();
  return (
    <View style={[styles.background, { backgroundColor: colors[`${tone}Surface`] }]}>
      <Icon name={name} size={22} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.card,
  },
});
