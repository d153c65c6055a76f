import { useLocale } from '../../contexts/locale/LocaleContext';
import { durationToText, MARKED_SPEEDS, nudgeByThird } from '../../redux/photography';
import { Button } from '../Button';
import { Fault } from '../fields/FieldFrame';
import { KeypadInput } from '../fields/NumberField';
import { Column, Row } from '../Row';
import { Section } from '../Section';
import { SpeedStrip } from './SpeedStrip';

const NUDGE = { alignSelf: 'stretch' };

function Nudge({ direction, ...props }) {
  const { t } = useLocale();
  return (
    <Button
      label={direction > 0 ? '+⅓' : '−⅓'}
      aria-label={t(direction > 0 ? 'calculator.longer' : 'calculator.shorter')}
      style={NUDGE}
      {...props}
    />
  );
}

/** The meter's reading: tapped on the strip, nudged by thirds of a stop, or typed. */
export function MeteredField({ number, title, text, entry, onChangeText, testID }) {
  const { t, format, language } = useLocale();
  const seconds = entry.value;
  const nudge = direction => ({
    direction,
    disabled: !seconds,
    onPress: () => onChangeText(durationToText(nudgeByThird(seconds, direction), language)),
  });
  return (
    <Section number={number} title={title} aside={seconds && `= ${format.exactDuration(seconds)}`}>
      <Row>
        <Nudge {...nudge(-1)} />
        <Column>
          <KeypadInput
            keys="duration"
            look="large"
            aria-label={title}
            placeholder={t('calculator.meteredPlaceholder')}
            value={text}
            isFaulty={Boolean(entry.fault)}
            onChangeText={onChangeText}
            testID={testID}
          />
        </Column>
        <Nudge {...nudge(1)} />
      </Row>
      <Fault fault={entry.fault} />
      <SpeedStrip
        chosenSec={MARKED_SPEEDS.includes(seconds) ? seconds : null}
        onChoose={onChangeText}
      />
    </Section>
  );
}
