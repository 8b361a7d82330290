import { careTeam } from './careTeam';
import { charts } from './charts';
import { checklist } from './checklist';
import { common } from './common';
import { dialysis } from './dialysis';
import { fluid } from './fluid';
import { forms } from './forms';
import { home } from './home';
import { labs } from './labs';
import { medications } from './medications';
import { more } from './more';
import { paywall } from './paywall';
import { pra } from './pra';
import { reminders } from './reminders';
import { safety } from './safety';
import { settings } from './settings';
import { setup } from './setup';
import { transplant } from './transplant';
import { vitals } from './vitals';

export const en = {
  careTeam,
  charts,
  checklist,
  common,
  dialysis,
  fluid,
  forms,
  home,
  labs,
  medications,
  more,
  paywall,
  pra,
  reminders,
  safety,
  settings,
  setup,
  transplant,
  vitals,
};
