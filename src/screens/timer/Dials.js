import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { TimerRing } from '../../components/exposure/TimerRing';
import { FittedFigure } from '../../components/FittedFigure';
import { usePageWidth } from '../../components/screen/usePageWidth';
import { Text } from '../../components/Text';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { counter } from '../../contexts/locale/quantities';
import { useNow } from '../../contexts/useNow';
import { actualSec, countersAt, errorStops, targetSec } from '../../redux/photography';
import { selectAlertProblem } from '../../redux/timer/alertStatus';

// What the other bars, the close-at line and the buttons need of the screen's height.
const RESERVED_HEIGHT = 330;
const BANNER_HEIGHT = 86;
const SIZE = { min: 190, max: 340 };

function useLargestDial() {
  const hasBanner = Boolean(useSelector(selectAlertProblem));
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const taken = RESERVED_HEIGHT + (hasBanner ? BANNER_HEIGHT : 0);
  const room = height - top - bottom - taken * fontScale;
  return Math.min(usePageWidth(), SIZE.max, Math.max(SIZE.min, room));
}

/** The ring around one large figure and one small: {label, text, testID}. */
function Dial({ size, progress, large, small }) {
  const figure = ({ label, text, testID }, share, tone) => (
    <View accessible style={styles.figure}>
      <Text variant="small" tone="faint" inBar>
        {label}
      </Text>
      <FittedFigure size={Math.round(size * share)} width={size * 0.72} tone={tone} testID={testID}>
        {text}
      </FittedFigure>
    </View>
  );
  return (
    <TimerRing size={size} progress={progress}>
      {figure(large, 0.23, 'ink')}
      {figure(small, 0.1, 'faint')}
    </TimerRing>
  );
}

function useCounterFigures({ elapsedSec, remainingSec }) {
  const { t } = useLocale();
  return {
    elapsed: { label: t('alert.elapsed'), text: counter(elapsedSec), testID: 'timer-elapsed' },
    remaining: {
      label: t('alert.remaining'),
      text: counter(remainingSec),
      testID: 'timer-remaining',
    },
  };
}

export function CountdownDial({ exposure, isLeadIn }) {
  const now = useNow(isLeadIn ? exposure.startedAt : exposure.endAt);
  const counters =
    exposure.state === 'ready'
      ? { elapsedSec: 0, remainingSec: Math.round(exposure.correctedSec) }
      : countersAt(exposure, now);
  const { elapsed, remaining } = useCounterFigures(counters);
  const progress = counters.elapsedSec / (counters.elapsedSec + counters.remainingSec);
  return <Dial size={useLargestDial()} progress={progress} large={remaining} small={elapsed} />;
}

export function EndedDial({ exposure }) {
  const openSec = actualSec(exposure);
  const { elapsed, remaining } = useCounterFigures({
    elapsedSec: Math.round(openSec),
    remainingSec: Math.max(0, Math.round(targetSec(exposure)) - Math.round(openSec)),
  });
  const progress = Math.min(1, openSec / targetSec(exposure));
  return <Dial size={SIZE.min} progress={progress} large={elapsed} small={remaining} />;
}

/** Counts on from the end until the real closing time is logged. */
export function Overrun({ exposure }) {
  const { t, format } = useLocale();
  const now = useNow(exposure.endAt);
  const overSec = Math.max(0, Math.floor((now - exposure.endAt) / 1000));
  const stops = errorStops(exposure, targetSec(exposure) + overSec);
  return (
    <View accessible style={styles.figure}>
      <Text variant="small" tone="faint">
        {t('timer.overrun')}
      </Text>
      <Text variant="largeFigure" tone="caution" inBar testID="timer-overrun">
        {`+${counter(overSec)} · ${format.stops(stops)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'center' } });
