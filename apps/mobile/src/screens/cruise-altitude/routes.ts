import type { FlightPrediction } from '@turboprop/domain';
import { defineScreen, type Routes } from '../../navigation/routes.ts';
import { FlightLogScreen } from './flight-log-screen.tsx';

declare module '../../navigation/routes.ts' {
  interface Routes {
    /** `flight` is the prediction of a flight to log, as JSON. */
    FlightLog: { configId: string; flight?: string };
  }
}

/** Opens an aircraft's flight log with a form for this flight. */
export const flightLogParams = (prediction: FlightPrediction): Routes['FlightLog'] => ({
  configId: prediction.configId,
  flight: JSON.stringify(prediction),
});

export const cruiseAltitudeScreens = [
  defineScreen({
    name: 'FlightLog',
    path: 'flight-log/:configId',
    title: 'Flight log',
    component: FlightLogScreen,
  }),
];
