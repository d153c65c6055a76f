import { StyleSheet, View } from 'react-native';
import { describeFault } from '../../contexts/locale/describe';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { Note } from '../Note';
import { Text } from '../Text';

export function Fault({ fault }) {
  const locale = useLocale();
  return fault ? <Note tone="fault" text={describeFault(locale, fault)} /> : null;
}

/** A control with its label above, and its fault or its hint below. */
export function FieldFrame({ label, fault, hint, children }) {
  return (
    <View style={styles.frame}>
      {Boolean(label) && (
        <Text variant="small" tone="faint">
          {label}
        </Text>
      )}
      {children}
      <Fault fault={fault} />
      {!fault && Boolean(hint) && (
        <Text variant="small" tone="faint">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 4 } });
