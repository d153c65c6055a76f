import { useRef } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { BAR_FONT_SCALE } from '../../contexts/theme/metrics';
import { useHandler } from '../../contexts/useHandler';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';
import { afterKey } from './keys';
import { useFieldFocus } from './useFieldFocus';

const IS_WEB = Platform.OS === 'web';

/** An input that the app's keypad types into. As on a calculator, the first key starts afresh. */
export function KeypadInput({ keys = 'number', value, onChangeText, ...props }) {
  const lastTyped = useRef(null);
  const onKey = useHandler(key =>
    type(afterKey(value, key, { isFresh: value !== lastTyped.current })),
  );
  const { input, isActive, activate } = useFieldFocus({ keys, onKey });

  function type(text) {
    lastTyped.current = text;
    onChangeText(text);
  }

  function startEntry() {
    lastTyped.current = null;
    // The browser's selectTextOnFocus comes a moment late, and could swallow a first digit.
    if (IS_WEB) input.current?.select();
    activate();
  }

  return (
    <InputBox
      ref={input}
      look="figure"
      inputMode="none"
      showSoftInputOnFocus={false}
      selectTextOnFocus={!IS_WEB}
      autoCorrect={false}
      maxFontSizeMultiplier={BAR_FONT_SCALE}
      isActive={isActive}
      value={value}
      onChangeText={type}
      onFocus={startEntry}
      onPressIn={activate}
      {...props}
    />
  );
}

/** `entry` is what the field's reader made of the text. */
export function NumberField({ label, hideLabel, entry, hint, ...props }) {
  return (
    <FieldFrame label={!hideLabel && label} fault={entry.fault} hint={hint}>
      <KeypadInput aria-label={label} isFaulty={Boolean(entry.fault)} {...props} />
    </FieldFrame>
  );
}

/** Echoes the time that it understood. */
export function DurationField({ entry, hint, ...props }) {
  const { format } = useLocale();
  const echo = entry.value ? `= ${format.exactDuration(entry.value)}` : hint;
  return <NumberField keys="duration" entry={entry} hint={echo} {...props} />;
}
