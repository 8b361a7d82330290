import type { TestDescription, TestInfo } from '../../src/ports/TestInfo';

export class FakeTestInfo implements TestInfo {
  isReachable = true;

  async getInfo(code: string): Promise<TestDescription> {
    if (!this.isReachable) throw new Error(`getInfo(${code}) failed because isReachable is false`);
    return { summary: `Summary of ${code}`, relevance: `Relevance of ${code}` };
  }
}
