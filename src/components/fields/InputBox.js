import { TextInput, View } from 'react-native';
import { FONTS, RADIUS, TARGET } from '../../contexts/theme/metrics';
import { themedStyles, useColors } from '../../contexts/theme/ThemeContext';
import { Text } from '../Text';

/** `look` is 'words', 'lines', 'figure' or 'large'. */
export function InputBox({ look = 'words', unit, isActive, isFaulty, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.box, isActive && styles.active, isFaulty && styles.faulty]}>
      <TextInput
        aria-invalid={isFaulty}
        autoComplete="off"
        keyboardAppearance="dark"
        multiline={look === 'lines'}
        placeholderTextColor={colors.faint}
        selectionColor={colors.accent}
        style={[styles.input, styles[look]]}
        {...props}
      />
      {Boolean(unit) && (
        <Text variant="small" tone="faint" inBar style={styles.unit}>
          {unit}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => {
  const outline = (color, spread) => ({
    borderColor: color,
    boxShadow: `0 0 0 ${spread}px ${color}`,
  });
  return {
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderRadius: RADIUS,
      borderColor: colors.edge,
      backgroundColor: colors.panel,
    },
    active: outline(colors.accent, 1),
    faulty: outline(colors.fault, 2),
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TARGET,
      paddingHorizontal: 10,
      paddingVertical: 0,
      color: colors.ink,
      fontFamily: FONTS.sans,
      fontSize: 16,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    lines: { minHeight: 84, maxHeight: 160, paddingVertical: 10, textAlignVertical: 'top' },
    figure: { fontFamily: FONTS.mono, fontSize: 17 },
    large: { fontFamily: FONTS.mono, fontSize: 24, textAlign: 'center' },
    unit: { flexShrink: 0, paddingRight: 10 },
  };
});
