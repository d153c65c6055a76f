import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider, useSelector } from 'react-redux';
import { DialogProvider } from './src/components/Dialogs';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { AppFrame } from './src/components/screen/AppFrame';
import { AdaptersContext } from './src/contexts/AdaptersContext';
import { LocaleProvider } from './src/contexts/locale/LocaleContext';
import { NoticeProvider } from './src/contexts/NoticeContext';
import { SessionProvider } from './src/contexts/session/SessionContext';
import { ThemeProvider } from './src/contexts/theme/ThemeContext';
import { AppNavigator } from './src/navigators/AppNavigator';
import { selectLoaded } from './src/redux/persistence/slice';

function Screens({ resumedId }) {
  const [hasFailed, setHasFailed] = useState(false);
  if (!useSelector(selectLoaded)) return null;
  return (
    <LocaleProvider>
      <ThemeProvider>
        <AppFrame>
          <ErrorBoundary onRetry={() => setHasFailed(true)}>
            <SessionProvider>
              <NoticeProvider>
                <DialogProvider>
                  <AppNavigator resumedId={resumedId} isRecovering={hasFailed} />
                </DialogProvider>
              </NoticeProvider>
            </SessionProvider>
          </ErrorBoundary>
        </AppFrame>
      </ThemeProvider>
    </LocaleProvider>
  );
}

/** `model` is what launch() returns. */
export function App({ model }) {
  return (
    <Provider store={model.store}>
      <AdaptersContext.Provider value={model.adapters}>
        <GestureHandlerRootView style={styles.root}>
          <Screens resumedId={model.resumedId} />
        </GestureHandlerRootView>
      </AdaptersContext.Provider>
    </Provider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
