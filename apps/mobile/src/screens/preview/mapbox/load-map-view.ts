import { ok, type Result } from '@turboprop/domain';
import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import type { MapboxViewProps } from './mapbox-view.tsx';

/** Null in a build without a token, where none of Mapbox's code runs. */
export async function loadMapView(): Promise<Result<ComponentType<MapboxViewProps> | null>> {
  const token: string | undefined = Constants.expoConfig?.extra?.mapboxToken;
  if (!token) return ok(null);
  const { MapboxView, startMapbox } = await import('./mapbox-view.tsx');
  await startMapbox(token);
  return ok(MapboxView);
}
