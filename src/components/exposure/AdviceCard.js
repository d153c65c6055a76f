import { Card } from 'react-native-paper';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { RADIUS } from '../../contexts/theme/metrics';
import { themedStyles } from '../../contexts/theme/ThemeContext';
import { adviceFor } from '../../redux/photography';
import { Text } from '../Text';

export function AdviceCard({ result }) {
  const { t } = useLocale();
  const styles = useStyles();
  const advice = adviceFor(result.film, result);
  if (!advice.length) return null;
  return (
    <Card mode="contained" style={styles.card} contentStyle={styles.content} testID="advice">
      <Text variant="strong">{t('advice.title')}</Text>
      {advice.map(({ kind, ...replace }) => (
        <Text key={kind}>{t(`advice.${kind}`, { replace })}</Text>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.panel,
  },
  content: { gap: 4, padding: 12 },
}));
