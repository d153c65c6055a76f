import { memo } from 'react';
import { GAP, MAIN_TARGET, RADIUS } from '../contexts/theme/metrics';
import { themedStyles } from '../contexts/theme/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = { main: 'onAccent', outlined: 'ink', plain: 'accent', danger: 'fault' };

export const Button = memo(function LabelledButton({
  kind = 'outlined',
  label,
  icon,
  grow,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[kind], grow && styles.grow, style]} {...props}>
      {children}
      {icon && <Icon name={icon} tone={TONES[kind]} size={20} />}
      <Text
        variant="strong"
        tone={TONES[kind]}
        inBar={kind === 'main'}
        style={[styles.label, kind === 'main' && styles.mainLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export const IconButton = memo(function GlyphButton({ icon, label, tone, ...props }) {
  return (
    <Touchable aria-label={label} style={useStyles().icon} {...props}>
      <Icon name={icon} tone={tone} size={24} />
    </Touchable>
  );
});

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS,
  },
  main: { minHeight: MAIN_TARGET, backgroundColor: colors.accent },
  outlined: { borderWidth: 1, borderColor: colors.edge },
  danger: { borderWidth: 1, borderColor: colors.fault },
  grow: { flexGrow: 1 },
  label: { textAlign: 'center' },
  mainLabel: { fontSize: 18, lineHeight: 24 },
  icon: { alignItems: 'center' },
}));
