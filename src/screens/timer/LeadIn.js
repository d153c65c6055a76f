import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { useNow } from '../../contexts/useNow';

export function LeadIn({ startedAt }) {
  const { t, format } = useLocale();
  const seconds = Math.max(1, Math.ceil((startedAt - useNow(startedAt)) / 1000));
  return (
    <Text variant="largeFigure" tone="accent" inBar style={styles.line} testID="timer-lead-in">
      {t('timer.openIn', { time: format.seconds(seconds) })}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { textAlign: 'center' } });
