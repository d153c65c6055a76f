import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { useNotify } from '../../contexts/NoticeContext';
import { EXTENSIONS } from '../../redux/photography';
import { addTime, restoreEnd } from '../../redux/timer/commands';

/** For fading light. A stray tap can be undone. */
export function AddTime({ exposure }) {
  const { t, format } = useLocale();
  const dispatch = useDispatch();
  const notify = useNotify();
  return (
    <Row wrap>
      {Object.entries(EXTENSIONS).map(([amount, secondsFor]) => {
        const seconds = secondsFor(exposure);
        const time = format.duration(seconds);
        function add() {
          dispatch(addTime(amount));
          notify({ text: t('timer.added', { time }), undo: () => dispatch(restoreEnd(exposure)) });
        }
        return (
          <Button
            key={amount}
            grow
            label={t(`timer.add.${amount}`, { time })}
            disabled={seconds === 0}
            onPress={add}
            testID={`timer-add-${amount}`}
          />
        );
      })}
    </Row>
  );
}
