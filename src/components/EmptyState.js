import { StyleSheet, View } from 'react-native';
import { GAP } from '../contexts/theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

export function EmptyState({ icon, title, hint, children }) {
  return (
    <View style={styles.empty}>
      <Icon name={icon} tone="faint" size={36} />
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      <Text tone="faint" style={styles.centred}>
        {hint}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: GAP, paddingVertical: 48, paddingHorizontal: 16 },
  centred: { textAlign: 'center' },
});
