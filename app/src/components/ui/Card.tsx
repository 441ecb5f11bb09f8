import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../theme/theme';

export function Card({ edge, onPress, children }: PropsWithChildren<{ edge?: string; onPress?: () => void }>) {
  const theme = useTheme();
  const style = [
    styles.card,
    { backgroundColor: theme.card, borderColor: theme.border },
    !!edge && { borderLeftWidth: 5, borderLeftColor: edge },
  ];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [style, pressed && styles.pressed]}>
      {children}
    </Pressable>
  );
}

export const Row = ({ style, ...props }: ViewProps) => <View {...props} style={[styles.row, style]} />;

/** Takes the width that a row has left. */
export const Rest = (props: ViewProps) => <View {...props} style={styles.rest} />;

const styles = StyleSheet.create({
  card: { borderRadius: 20, borderWidth: 1, padding: 16, gap: 10, boxShadow: '0 3px 8px rgba(26, 35, 126, 0.1)' },
  pressed: { opacity: 0.8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rest: { flex: 1, gap: 3 },
});
