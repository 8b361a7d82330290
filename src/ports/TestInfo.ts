export interface TestDescription {
  /** What the test measures. */
  summary: string;
  /** Why it matters with kidney failure. */
  relevance: string;
}

export interface TestInfo {
  /** `code` is a LOINC code, or the catalog id of a test that has none. An unknown code gives `undefined`. */
  getInfo(code: string): Promise<TestDescription | undefined>;
}
