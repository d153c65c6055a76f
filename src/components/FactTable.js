import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../contexts/theme/ThemeContext';
import { Row } from './Row';
import { Text } from './Text';

const Fact = memo(function FactLine({ label, value, note, testID, isResult, isWords }) {
  const styles = useStyles();
  return (
    <Row wrap accessible style={styles.line}>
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
  );
});

/** Ruled lines of facts; a falsy one is left out. */
export function FactTable({ facts }) {
  return <View>{facts.map((fact, at) => (fact ? <Fact key={at} {...fact} /> : null))}</View>;
}

const useStyles = themedStyles(colors => ({
  line: { paddingVertical: 7, rowGap: 0, borderBottomWidth: 1, borderColor: colors.rule },
  value: { flexGrow: 1, textAlign: 'right' },
}));
