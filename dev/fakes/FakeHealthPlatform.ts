import type { HealthAccess, HealthSample, HealthType, ReadableType } from '../../src/domain/health/sample';
import type {
  HealthAvailability,
  HealthChanges,
  HealthCursor,
  HealthPermission,
  HealthPlatform,
  HealthPlatformName,
  PlatformSample,
  SampleRevision,
} from '../../src/ports/HealthPlatform';

const PAGE_SIZE = 2;
/** The limit of Health Connect below SDK extension 17. */
const MAX_SYSTOLIC = 200;

export class FakeHealthPlatform implements HealthPlatform {
  name: HealthPlatformName = 'appleHealth';
  availability: HealthAvailability = 'available';
  /** The answer to each permission prompt. */
  promptAnswer: HealthPermission = 'granted';
  isLocked = false;
  isFailing = false;
  openCount = 0;

  private readonly permissions = new Map<string, HealthPermission>();
  private readonly written = new Map<string, { sample: HealthSample; version: number }>();
  /** The changes that other apps made, oldest first. An anchor is an index into it. */
  private readonly changeLog: (PlatformSample & { isDeleted: boolean })[] = [];

  /** The samples that Renday wrote and has not deleted. */
  get writtenSamples(): HealthSample[] {
    return [...this.written.values()].map(({ sample }) => sample);
  }

  /** Stores a sample as a scale's or a cuff's app does. An existing `platformId` updates that sample. */
  addExternalSample(sample: HealthSample, platformId = `sample-${this.changeLog.length}`): void {
    this.changeLog.push({ platformId, sample, isDeleted: false });
  }

  deleteExternalSample(platformId: string): void {
    const change = this.changeLog.find((entry) => entry.platformId === platformId);
    if (change) this.changeLog.push({ ...change, isDeleted: true });
  }

  /** Changes every answered permission, as the patient does in the platform's settings. */
  setAnsweredPermissions(permission: HealthPermission): void {
    for (const key of this.permissions.keys()) this.permissions.set(key, permission);
  }

  async getAvailability(): Promise<HealthAvailability> {
    return this.availability;
  }

  async getPermission({ direction, type }: HealthAccess): Promise<HealthPermission> {
    return this.permissions.get(`${direction}/${type}`) ?? 'undetermined';
  }

  async requestPermission(access: HealthAccess): Promise<void> {
    if ((await this.getPermission(access)) !== 'undetermined') return;
    this.permissions.set(`${access.direction}/${access.type}`, this.promptAnswer);
  }

  async openPlatformApp(): Promise<void> {
    this.openCount += 1;
  }

  async writeSample(
    sample: HealthSample,
    { recordId, version }: SampleRevision,
  ): Promise<'saved' | 'invalid'> {
    await this.assertAccessible({ direction: 'write', type: sample.type });
    if (sample.type === 'bloodPressure' && sample.systolic > MAX_SYSTOLIC) return 'invalid';
    const key = `${recordId}/${sample.type}`;
    if (version > (this.written.get(key)?.version ?? -1)) this.written.set(key, { sample, version });
    return 'saved';
  }

  async deleteSample(type: HealthType, recordId: string): Promise<void> {
    await this.assertAccessible({ direction: 'write', type });
    this.written.delete(`${recordId}/${type}`);
  }

  canRead(): boolean {
    return !this.isLocked;
  }

  async readChanges(type: ReadableType, { anchor, since }: HealthCursor): Promise<HealthChanges> {
    await this.assertAccessible({ direction: 'read', type });
    const startIndex = Number(anchor ?? 0);
    const endIndex = Math.min(startIndex + PAGE_SIZE, this.changeLog.length);
    const page = this.changeLog.slice(startIndex, endIndex).filter(({ sample }) => sample.type === type);
    return {
      samples: page.filter(({ sample, isDeleted }) => !isDeleted && sample.at >= since),
      deletedPlatformIds: page.filter(({ isDeleted }) => isDeleted).map(({ platformId }) => platformId),
      anchor: String(endIndex),
      hasMore: endIndex < this.changeLog.length,
    };
  }

  private async assertAccessible(access: HealthAccess): Promise<void> {
    if (this.isFailing) throw new Error('the health platform did not respond');
    const permission = await this.getPermission(access);
    if (permission !== 'granted')
      throw new Error(`${access.direction} permission for ${access.type} is ${permission}`);
  }
}
