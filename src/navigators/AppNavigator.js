import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { useColors } from '../contexts/theme/ThemeContext';
import { openTimer, ROUTES } from '../screens/routes';
import { linking } from './linking';
import { RootStack } from './RootStack';

const KEEP_PAGE_TITLE = { enabled: false };

/** `resumedId()` names the exposure to open at once, unless a link has already opened one. */
export function AppNavigator({ resumedId, followsLinks }) {
  const { alerts } = useAdapters();
  const { paper } = useColors();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background: paper } }),
    [paper],
  );

  useEffect(() => {
    if (!isReady) return undefined;
    const id = resumedId();
    if (id && navigation.getCurrentRoute().name !== ROUTES.timer) openTimer(navigation, id);
    return alerts.onOpen(tappedId => tappedId && openTimer(navigation, tappedId));
  }, [isReady, alerts, navigation, resumedId]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      initialState={followsLinks ? undefined : { routes: [{ name: ROUTES.calculator }] }}
      documentTitle={KEEP_PAGE_TITLE}
      onReady={() => setIsReady(true)}
    >
      <RootStack />
    </NavigationContainer>
  );
}
