import { View } from 'react-native';
import { GAP, MAIN_TARGET } from '../contexts/theme/metrics';
import { themedStyles } from '../contexts/theme/ThemeContext';
import { Icon } from './Icon';
import { Column } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A ruled row that can be tapped. `aside` stands inside the target, `actions` beside it. */
export function ListRow({
  title,
  detail,
  icon,
  iconTone,
  aside,
  actions,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Touchable style={styles.target} {...props}>
        {icon && <Icon name={icon} tone={iconTone} />}
        <Column>
          <Text variant="strong">{title}</Text>
          {Boolean(detail) && (
            <Text variant="small" tone="faint">
              {detail}
            </Text>
          )}
          {children}
        </Column>
        {aside}
      </Touchable>
      {actions}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MAIN_TARGET,
    paddingVertical: GAP,
  },
}));
