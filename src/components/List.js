import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { MARGIN } from '../contexts/theme/metrics';

// New rows belong at the top of these lists, where FlashList would scroll past them.
const FOLLOW_THE_DATA = { disabled: true };

export function List(props) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_THE_DATA}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: MARGIN, paddingBottom: MARGIN },
});
