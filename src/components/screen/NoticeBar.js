import { useLocale } from '../../contexts/locale/LocaleContext';
import { useNotice, useNotify } from '../../contexts/NoticeContext';
import { GAP, RADIUS } from '../../contexts/theme/metrics';
import { themedStyles } from '../../contexts/theme/ThemeContext';
import { Button, IconButton } from '../Button';
import { Column, Row } from '../Row';
import { Text } from '../Text';

export function NoticeBar() {
  const { t } = useLocale();
  const styles = useStyles();
  const notice = useNotice();
  const notify = useNotify();

  if (!notice) return null;

  function undo() {
    notify(null);
    notice.undo();
  }

  return (
    <Row role="status" aria-live="polite" style={styles.bar} testID="notice">
      <Column>
        <Text inBar>{notice.text}</Text>
      </Column>
      {notice.undo && <Button kind="plain" label={t('action.undo')} onPress={undo} />}
      <IconButton icon="close" label={t('action.dismiss')} onPress={() => notify(null)} />
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    position: 'absolute',
    left: GAP,
    right: GAP,
    bottom: GAP,
    gap: 0,
    paddingLeft: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.ink,
    backgroundColor: colors.panel,
  },
}));
