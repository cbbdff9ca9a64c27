import type { Messages } from '../en';
import { backup } from './backup';
import { balance } from './balance';
import { common } from './common';
import { corrections } from './corrections';
import { history } from './history';
import { home } from './home';
import { pdf } from './pdf';
import { photos } from './photos';
import { reports } from './reports';
import { scales } from './scales';
import { settings } from './settings';
import { startup } from './startup';
import { templates } from './templates';
import { ui } from './ui';
import { weighing } from './weighing';

export const fr: Messages = {
  backup,
  balance,
  common,
  corrections,
  history,
  home,
  pdf,
  photos,
  reports,
  scales,
  settings,
  startup,
  templates,
  ui,
  weighing,
};
