import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { exposuresReducer } from './exposures/slice';
import { filmsReducer } from './films/slice';
import { camerasReducer, lensesReducer } from './gear/slice';
import { persistenceReducer, slicesRestored } from './persistence/slice';
import { planReducer } from './plan/slice';
import { settingsReducer } from './settings/slice';
import { alertStatusReducer } from './timer/alertStatus';
import { timerReducer } from './timer/slice';

const slicesReducer = combineReducers({
  films: filmsReducer,
  cameras: camerasReducer,
  lenses: lensesReducer,
  plan: planReducer,
  exposures: exposuresReducer,
  timer: timerReducer,
  settings: settingsReducer,
  persistence: persistenceReducer,
  alertStatus: alertStatusReducer,
});

const reducer = (state, action) =>
  slicesRestored.match(action) ? { ...state, ...action.payload } : slicesReducer(state, action);

/** Thunks get the adapters, and `services`, where a running service puts what they may ask of it. */
export const createStore = adapters =>
  configureStore({
    reducer,
    // The two development checks would walk the whole history on every action.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { ...adapters, services: {} } },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
