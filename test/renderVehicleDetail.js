import VehicleDetailScreen from '../src/screens/vehicle/VehicleDetailScreen';
import { buildVehicle } from './builders';
import { renderScreen } from './renderScreen';
import { createTestSession } from './session';

/** Opens `tab` of 'vehicle-1', built from `fields`. `getSentPatches` lists its PATCH bodies. */
export async function renderVehicleDetail({ tab, fields, ...sessionOptions } = {}) {
  const session = await createTestSession({ vehicles: [buildVehicle(fields)], ...sessionOptions });
  const params = { vehicleId: 'vehicle-1', tab };
  const navigation = await renderScreen(VehicleDetailScreen, { session, params });

  function getSentPatches() {
    return session.api.getRequests('PATCH /vehicles/vehicle-1').map(({ body }) => body.patch);
  }
  return { session, getSentPatches, ...navigation };
}
