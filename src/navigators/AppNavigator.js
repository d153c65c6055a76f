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

/**
 * `resumedId()` names the exposure to open at once, unless a link has already opened one.
 * After a screen has failed, the app starts from the Calculator and does not reopen it.
 */
export function AppNavigator({ resumedId, isRecovering }) {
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
    const id = !isRecovering && resumedId();
    if (id && navigation.getCurrentRoute().name !== ROUTES.timer) openTimer(navigation, id);
    return alerts.onOpen(tappedId => openTimer(navigation, tappedId));
  }, [isReady, alerts, navigation, resumedId, isRecovering]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      initialState={isRecovering ? { routes: [{ name: ROUTES.calculator }] } : undefined}
      documentTitle={KEEP_PAGE_TITLE}
      onReady={() => setIsReady(true)}
    >
      <RootStack />
    </NavigationContainer>
  );
}
