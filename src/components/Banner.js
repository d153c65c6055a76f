import { GAP } from '../contexts/theme/metrics';
import { themedStyles } from '../contexts/theme/ThemeContext';
import { Button } from './Button';
import { Note } from './Note';
import { Column, Row } from './Row';

export function Banner({ text, action, onAction, testID }) {
  const styles = useStyles();
  return (
    <Row role="alert" style={styles.banner} testID={testID}>
      <Column>
        <Note tone="caution" text={text} inBar />
      </Column>
      {action && <Button kind="plain" label={action} onPress={onAction} style={styles.action} />}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  banner: { gap: 0, padding: GAP, borderWidth: 1, borderColor: colors.caution },
  action: { maxWidth: '40%', paddingHorizontal: 4 },
}));
