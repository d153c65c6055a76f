import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Row';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { EXTENSIONS } from '../../redux/photography';
import { addTime, restoreEnd } from '../../redux/timer/commands';

/** For fading light. Undo has a place of its own, so that a second tap never lands on it. */
export function AddTime({ exposure }) {
  const { t, format } = useLocale();
  const dispatch = useDispatch();
  const [earlierEnds, setEarlierEnds] = useState([]);

  function add(amount) {
    setEarlierEnds([...earlierEnds, exposure.endAt]);
    dispatch(addTime(amount));
  }

  function undo() {
    setEarlierEnds(earlierEnds.slice(0, -1));
    dispatch(restoreEnd(earlierEnds.at(-1)));
  }

  return (
    <Row>
      {Object.entries(EXTENSIONS).map(([amount, secondsFor]) => {
        const seconds = secondsFor(exposure);
        return (
          <Button
            key={amount}
            style={STYLES[amount]}
            label={t(`timer.add.${amount}`, { time: format.duration(seconds) })}
            disabled={seconds === 0}
            onPress={() => add(amount)}
            testID={`timer-add-${amount}`}
          />
        );
      })}
      <IconButton
        icon="undo"
        label={t('action.undo')}
        disabled={!earlierEnds.length}
        onPress={undo}
      />
    </Row>
  );
}

// The first label changes with each tap; fixed shares keep the buttons under the finger.
const STYLES = {
  thirdStop: { flex: 2, alignSelf: 'stretch', paddingHorizontal: 4 },
  minute: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 4 },
};
