import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLocale } from '../contexts/locale/LocaleContext';
import { themedStyles } from '../contexts/theme/ThemeContext';
import { ROUTES } from '../screens/routes';

const TABS = {
  calculator: 'camera-iris',
  pinhole: 'circle-double',
  plan: 'format-list-checks',
  history: 'history',
};

// Any larger, and the longest label would not fit a quarter of a small phone.
const LABEL_FONT_SCALE = 1.15;

export const TAB_ROUTES = Object.keys(TABS).map(tab => ROUTES[tab]);

// The Calculator stays at the bottom of the stack, so Back from any tab leads to it.
function openTab(navigation, route) {
  if (navigation.getState().routes.some(({ name }) => name === route)) {
    navigation.navigate(route, undefined, { pop: true });
  } else {
    navigation.reset({ index: 1, routes: [navigation.getState().routes[0], { name: route }] });
  }
}

export const TabBar = memo(function Tabs({ current, navigation }) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {Object.entries(TABS).map(([tab, icon]) => {
        const isCurrent = ROUTES[tab] === current;
        const tone = isCurrent ? 'accent' : 'faint';
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isCurrent}
            style={[styles.tab, isCurrent && styles.current]}
            onPress={() => openTab(navigation, ROUTES[tab])}
            testID={`tab-${tab}`}
          >
            <Icon name={icon} tone={tone} />
            <Text variant="small" tone={tone} maxFontSizeMultiplier={LABEL_FONT_SCALE}>
              {t(`tab.${tab}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 3,
    borderTopWidth: 2,
    borderColor: colors.rule,
  },
  current: { borderColor: colors.accent },
}));
