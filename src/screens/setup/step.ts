import type { SetupAnswers } from '../../services/profile.service';

/** The valid answers so far. */
export type SetupDraft = Partial<SetupAnswers & { storageChoice: 'local' | 'synced' }>;

export interface StepProps {
  draft: SetupDraft;
  /** 0 for the welcome step, then from 1 to `lastIndex`. */
  index: number;
  lastIndex: number;
  /** Adds `answers` to the draft. */
  onChange(answers: SetupDraft): void;
  /** Adds `answers` to the draft and opens the next step. On the last step, it completes setup. */
  onContinue(answers: SetupDraft): void;
}
