import { View } from 'react-native';
import { themedStyles } from '../contexts/theme/ThemeContext';
import { Row } from './Row';
import { Text } from './Text';

/** Columns of figures. `rows` are {cells, isFaint}; a screen reader hears each with its headings. */
export function FigureTable({ headings, rows, testID }) {
  const styles = useStyles();
  const cellStyle = column => (column === 1 ? styles.wideCell : styles.cell);
  return (
    <View testID={testID}>
      <Row align="bottom" style={[styles.line, styles.headings]} aria-hidden>
        {headings.map((heading, column) => (
          <Text key={heading} variant="small" tone="faint" style={cellStyle(column)}>
            {heading}
          </Text>
        ))}
      </Row>
      {rows.map(({ cells, isFaint }, index) => (
        <Row
          key={index}
          accessible
          aria-label={cells.map((cell, column) => `${headings[column]} ${cell}`).join(', ')}
          style={styles.line}
        >
          {cells.map((cell, column) => (
            <Text
              key={column}
              variant="smallFigure"
              tone={isFaint ? 'faint' : 'ink'}
              style={cellStyle(column)}
            >
              {cell}
            </Text>
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  line: { paddingVertical: 6, borderBottomWidth: 1, borderColor: colors.rule },
  headings: { borderColor: colors.edge },
  cell: { flex: 5, textAlign: 'right' },
  wideCell: { flex: 9, textAlign: 'right' },
}));
