import { chooseRestoreFile, downloadExport } from '../support/backup';
import { pressControl, pressPanelButton } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const EXPORT_FIXTURE = { path: 'test/fixtures/v1/export.json' };
const INVALID_EXPORT = {
  schemaVersion: 1,
  exportedAt: '2027-01-10T12:00:00.000Z',
  records: { fluidEntry: [{ id: 'd1', updatedAt: '2027-01-10T12:00:00.000Z', at: 'noon' }] },
};

export const states: ScreenState[] = [
  {
    name: 'backup-export',
    path: '/settings',
    scenario: 'pd-manual',
    prepare: async (page) => {
      await downloadExport(page);
    },
  },
  { name: 'backup-restore', prepare: (page) => pressControl(page, 'Restore data') },
  { name: 'backup-restore-review', prepare: (page) => chooseRestoreFile(page, EXPORT_FIXTURE) },
  {
    name: 'backup-restore-deleted',
    path: '/settings',
    scenario: 'new-patient',
    prepare: async (page) => {
      await pressControl(page, 'Home', 'tab');
      await pressControl(page, 'Add 100 mL');
      await pressControl(page, 'More', 'tab');
      const path = await downloadExport(page);
      await pressControl(page, 'Close');
      await pressControl(page, 'Home', 'tab');
      await pressControl(page, /open the fluid log/);
      await pressControl(page, /PM, 100 mL/);
      await pressControl(page, 'Delete');
      await pressControl(page, 'More', 'tab');
      await chooseRestoreFile(page, { path });
    },
  },
  {
    name: 'backup-restore-invalid',
    prepare: (page) => chooseRestoreFile(page, { text: JSON.stringify(INVALID_EXPORT) }),
  },
  {
    name: 'backup-export-failed',
    path: '/settings',
    scenario: 'new-patient',
    panel: 'on',
    prepare: async (page) => {
      await pressPanelButton(page, 'Files and sharing', 'fail');
      await pressControl(page, 'Export data');
    },
  },
  {
    name: 'backup-export-progress',
    path: '/settings',
    scenario: 'five-years',
    prepare: (page) => pressControl(page, 'Export data'),
  },
];
