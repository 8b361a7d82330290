import { getRuntime } from '../../src/services/runtime';
import { connectSync } from '../../src/services/sync/connection.service';
import { syncNow } from '../../src/services/sync/sync.service';
import { createFakePorts, type FakePorts } from '../fakes';
import { loadScenario } from '.';

export const SAMPLE_RECOVERY_CODE = '7K2QM4XW9DR8H3TB5NZ6C1VPJ0FGYE';
export const SAMPLE_ACCOUNT = {
  address: 'https://cloud.example.com/',
  username: 'sam',
  password: 'app-password',
};

/** Uploads a week of records from another device to the fake server of `ports`. */
export async function syncSampleDevice({ clock, remoteStorage }: FakePorts): Promise<void> {
  const ports = createFakePorts(clock);
  ports.remoteStorage.files = remoteStorage.files;
  loadScenario(ports, { modality: 'pdManual', dayCount: 7 });
  await connectSync(getRuntime(ports), { account: SAMPLE_ACCOUNT, recoveryCode: SAMPLE_RECOVERY_CODE });
  await syncNow(getRuntime(ports));
}
