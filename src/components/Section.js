import { View } from 'react-native';
import { GAP } from '../contexts/theme/metrics';
import { themedStyles } from '../contexts/theme/ThemeContext';
import { Row } from './Row';
import { Text } from './Text';

/** A ruled heading, as on a data sheet. `aside` is the section's figure, set at the right. */
export function Section({ number, title, aside, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Row wrap style={styles.heading}>
        <Row style={styles.title}>
          {number && (
            <Text variant="figure" tone="accent" aria-hidden>
              {number}
            </Text>
          )}
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </Row>
        <View style={styles.rule} />
        {Boolean(aside) && <Text variant="figure">{aside}</Text>}
      </Row>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  section: { gap: GAP },
  title: { flexShrink: 1, alignItems: 'baseline' },
  heading: { rowGap: 0 },
  rule: { flexGrow: 1, height: 1, backgroundColor: colors.rule },
}));
