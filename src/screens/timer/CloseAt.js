import { useEffect, useReducer } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useLocale } from '../../contexts/locale/LocaleContext';

export function CloseAt({ exposure }) {
  const { t, format } = useLocale();
  const { appState } = useAdapters();
  const [, redraw] = useReducer(count => count + 1, 0);
  // The time zone or the 12/24 h setting may have changed while the app was away.
  useEffect(() => appState.onChange(redraw), [appState]);
  const { time, date } = format.closeAt(exposure);
  return (
    <Text inBar tone="faint" style={styles.line} testID="timer-close-at">
      {`${t('timer.closeAt')} `}
      <Text inBar variant="largeFigure">
        {time}
      </Text>
      {date && <Text inBar variant="strong" tone="caution">{`\n${date}`}</Text>}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { textAlign: 'center', lineHeight: 29 } });
