import { appointments } from './appointments';
import { backup } from './backup';
import { careTeam } from './careTeam';
import { charts } from './charts';
import { checklist } from './checklist';
import { common } from './common';
import { dialysis } from './dialysis';
import { fluid } from './fluid';
import { forms } from './forms';
import { health } from './health';
import { home } from './home';
import { labs } from './labs';
import { medications } from './medications';
import { more } from './more';
import { paywall } from './paywall';
import { pra } from './pra';
import { reminders } from './reminders';
import { reports } from './reports';
import { safety } from './safety';
import { settings } from './settings';
import { setup } from './setup';
import { sync } from './sync';
import { transplant } from './transplant';
import { vitals } from './vitals';
import { watch } from './watch';
import { widgets } from './widgets';

export const en = {
  appointments,
  backup,
  careTeam,
  charts,
  checklist,
  common,
  dialysis,
  fluid,
  forms,
  health,
  home,
  labs,
  medications,
  more,
  paywall,
  pra,
  reminders,
  reports,
  safety,
  settings,
  setup,
  sync,
  transplant,
  vitals,
  watch,
  widgets,
};
