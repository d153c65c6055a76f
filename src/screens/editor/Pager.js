import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useLocale } from '../../contexts/locale/LocaleContext';

// Four hundred inputs at once would make a phone miss frames, and bury the rest of the form.
const PAGE_ROWS = 20;

/** The rows `from` up to `to` of `total`; show(index) turns to the page with that row. */
export function usePage(total) {
  const [wantedRow, show] = useState(0);
  const from = Math.floor(Math.max(0, Math.min(wantedRow, total - 1)) / PAGE_ROWS) * PAGE_ROWS;
  return { from, to: Math.min(total, from + PAGE_ROWS), total, show };
}

export function Pager({ page: { from, to, total, show } }) {
  const { t } = useLocale();
  if (total <= PAGE_ROWS) return null;
  return (
    <Row style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t('rows.earlier')}
        disabled={from === 0}
        onPress={() => show(from - 1)}
      />
      <Text aria-live="polite">{t('rows.page', { from: from + 1, to, total })}</Text>
      <IconButton
        icon="chevron-right"
        label={t('rows.later')}
        disabled={to === total}
        onPress={() => show(to)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ pager: { justifyContent: 'space-between' } });
