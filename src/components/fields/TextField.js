import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';
import { useFieldFocus } from './useFieldFocus';

export function TextField({ label, hideLabel, entry, hint, ...props }) {
  const fault = entry?.fault;
  const { input, isActive, activate } = useFieldFocus();
  return (
    <FieldFrame label={!hideLabel && label} fault={fault} hint={hint}>
      <InputBox
        ref={input}
        aria-label={label}
        isActive={isActive}
        isFaulty={Boolean(fault)}
        onFocus={activate}
        {...props}
      />
    </FieldFrame>
  );
}
