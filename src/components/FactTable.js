import { View } from 'react-native';
import { themedStyles } from '../contexts/theme/ThemeContext';
import { Row } from './Row';
import { Text } from './Text';

/** Ruled lines of {label, value, note, testID, isResult, isWords}. Falsy facts are left out. */
export function FactTable({ facts }) {
  const styles = useStyles();
  return (
    <View>
      {facts.filter(Boolean).map(({ label, value, note, testID, isResult, isWords }) => (
        <Row key={label} wrap accessible style={styles.line}>
          <Text variant={isResult ? 'strong' : 'body'} tone={isResult ? 'ink' : 'faint'}>
            {label}
          </Text>
          {Boolean(note) && (
            <Text variant="smallFigure" tone="faint">
              {note}
            </Text>
          )}
          <Text
            variant={isWords ? 'body' : 'figure'}
            tone={isResult ? 'accent' : 'ink'}
            style={styles.value}
            testID={testID}
          >
            {value}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  line: { paddingVertical: 7, rowGap: 0, borderBottomWidth: 1, borderColor: colors.rule },
  value: { flexGrow: 1, textAlign: 'right' },
}));
