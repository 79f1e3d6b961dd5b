import { ok } from '@turboprop/domain';

/** The web build of @rnmapbox/maps has no terrain and no raised lines. */
export const loadMapView = async () => ok(null);
