import { configureStore } from '@reduxjs/toolkit';
import { exposuresReducer } from './exposures/slice';
import { filmsReducer } from './films/slice';
import { camerasReducer, lensesReducer } from './gear/slice';
import { persistenceReducer } from './persistence/slice';
import { planReducer } from './plan/slice';
import { settingsReducer } from './settings/slice';
import { alertStatusReducer } from './timer/alertStatus';
import { timerReducer } from './timer/slice';

export const createStore = adapters =>
  configureStore({
    reducer: {
      films: filmsReducer,
      cameras: camerasReducer,
      lenses: lensesReducer,
      plan: planReducer,
      exposures: exposuresReducer,
      timer: timerReducer,
      settings: settingsReducer,
      persistence: persistenceReducer,
      alertStatus: alertStatusReducer,
    },
    // The two development checks would walk the whole history on every action.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: adapters },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
