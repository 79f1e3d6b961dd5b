import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { conditionsSlice } from './conditions-slice.ts';
import { cycleSlice } from './cycle-slice.ts';
import { sessionSlice } from './session-slice.ts';
import { statusSlice } from './status-slice.ts';

const reducer = combineSlices(conditionsSlice, cycleSlice, sessionSlice, statusSlice);

/** The development checks time themselves by the clock, so a busy computer would set them off. */
const untimed = { warnAfter: Infinity };

export const createAppStore = () =>
  configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) => defaults({ immutableCheck: untimed, serializableCheck: untimed }),
  });

export type AppStore = ReturnType<typeof createAppStore>;
export type AppState = ReturnType<typeof reducer>;

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();
