import type { TestedConnection } from '../../../services/sync/connection.service';

export interface CodeStepProps {
  connection: TestedConnection;
  /** Called once sync is on. Returns true when the sheet must close. */
  onConnected(): boolean;
}
