import { StyleSheet, View } from 'react-native';
import { GAP } from '../contexts/theme/metrics';

/** `wrap` is for buttons, which keep their width. `align` is 'center', 'top' or 'bottom'. */
export function Row({ wrap = false, align = 'center', style, ...props }) {
  return <View style={[styles.row, styles[align], wrap && styles.wrap, style]} {...props} />;
}

export function Column({ style, ...props }) {
  return <View style={[styles.column, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  center: { alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  bottom: { alignItems: 'flex-end' },
  wrap: { flexWrap: 'wrap' },
  column: { flex: 1, minWidth: 0 },
});
