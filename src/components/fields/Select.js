import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { FONTS, RADIUS, TARGET } from '../../contexts/theme/metrics';
import { themedStyles, useColors } from '../../contexts/theme/ThemeContext';
import { FieldFrame } from './FieldFrame';

/** One of many options: [{value, label}]. The platform's picker is handed only their places. */
export function Select({ label, options, value, onChange, testID }) {
  const styles = useStyles();
  const colors = useColors();
  const chosenAt = options.findIndex(option => option.value === value);
  return (
    <FieldFrame label={label}>
      <View style={styles.box}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          dropdownIconColor={colors.ink}
          selectedValue={String(Math.max(0, chosenAt))}
          onValueChange={at => onChange(options[Number(at)].value)}
          style={styles.picker}
          itemStyle={styles.wheel}
          testID={testID}
        >
          {options.map((option, at) => (
            <Picker.Item key={at} label={option.label} value={String(at)} style={styles.item} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles(colors => {
  const item = {
    color: colors.ink,
    backgroundColor: colors.panel,
    fontFamily: FONTS.sans,
    fontSize: 16,
  };
  return {
    box: { borderWidth: 1, borderRadius: RADIUS, borderColor: colors.edge, overflow: 'hidden' },
    picker: { ...item, minHeight: TARGET, paddingHorizontal: 6, borderWidth: 0 },
    wheel: { ...item, height: 2 * TARGET },
    item,
  };
});
