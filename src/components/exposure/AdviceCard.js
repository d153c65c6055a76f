import { memo } from 'react';
import { Card } from 'react-native-paper';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { RADIUS } from '../../contexts/theme/metrics';
import { themedStyles } from '../../contexts/theme/ThemeContext';
import { adviceFor } from '../../redux/photography';
import { Text } from '../Text';

const TextCard = memo(function TitledCard({ title, text }) {
  const styles = useStyles();
  return (
    <Card mode="contained" style={styles.card} contentStyle={styles.content} testID="advice">
      <Text variant="strong">{title}</Text>
      <Text>{text}</Text>
    </Card>
  );
});

export function AdviceCard({ result }) {
  const { t } = useLocale();
  const lines = adviceFor(result.film, result).map(({ kind, ...replace }) =>
    t(`advice.${kind}`, { replace }),
  );
  return lines.length ? <TextCard title={t('advice.title')} text={lines.join('\n')} /> : null;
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
