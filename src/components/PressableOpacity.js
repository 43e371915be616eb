import { Pressable, StyleSheet } from 'react-native';

/** A button that fades while it is pressed. */
export default function PressableOpacity({ style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
