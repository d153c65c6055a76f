import { useSelector } from 'react-redux';
import { Icon } from '../components/Icon';
import { Column } from '../components/Row';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { describeShot } from '../contexts/locale/describe';
import { useLocale } from '../contexts/locale/LocaleContext';
import { counter } from '../contexts/locale/quantities';
import { GAP, MARGIN } from '../contexts/theme/metrics';
import { themedStyles } from '../contexts/theme/ThemeContext';
import { useNow } from '../contexts/useNow';
import { countersAt } from '../redux/photography';
import { selectQueuedFrame, selectRunningExposure } from '../redux/timer/slice';
import { openTimer, ROUTES } from '../screens/routes';

function Remaining({ exposure }) {
  return (
    <Text variant="largeFigure" tone="accent" inBar>
      {counter(countersAt(exposure, useNow(exposure.endAt)).remainingSec)}
    </Text>
  );
}

/** Leads back to the running exposure or, failing that, to a bracket with frames left. */
export function RunningBar({ current, navigation }) {
  const locale = useLocale();
  const styles = useStyles();
  const running = useSelector(selectRunningExposure);
  const queued = useSelector(selectQueuedFrame);
  const isShown = current !== ROUTES.timer && (running || (queued && current !== ROUTES.bracket));
  if (!isShown) return null;
  return (
    <Touchable
      style={styles.bar}
      testID="running-bar"
      onPress={() =>
        running ? openTimer(navigation, running.id) : navigation.navigate(ROUTES.bracket)
      }
    >
      <Icon name={running ? 'record-circle-outline' : 'layers-triple-outline'} tone="accent" />
      <Column>
        <Text variant="strong" inBar numberOfLines={1}>
          {locale.t(running ? 'timer.phase.running' : 'bracket.underWay')}
        </Text>
        <Text variant="small" tone="faint" inBar numberOfLines={1}>
          {describeShot(locale, running ?? queued)}
        </Text>
      </Column>
      {running && <Remaining exposure={running} />}
      <Icon name="chevron-right" tone="faint" />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingLeft: MARGIN,
    paddingRight: GAP,
    borderTopWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.panel,
  },
}));
