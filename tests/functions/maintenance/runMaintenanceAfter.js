import { runMaintenance } from '../../../functions/handlers/maintenance/runMaintenance';

export function runMaintenanceAfter(server, durationMs) {
  server.clock.advanceTime(durationMs);
  return runMaintenance(server);
}
