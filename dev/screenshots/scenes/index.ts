import type { Scenes } from '../scene';
import { BACKUP_SCENES } from './backup-scenes';
import { ERROR_SCENES } from './error-scenes';
import { REPORT_SCENES } from './report-scenes';
import { RESULT_SCENES } from './result-scenes';
import { SCALE_SCENES } from './scale-scenes';
import { TAB_SCENES } from './tab-scenes';
import { TEMPLATE_SCENES } from './template-scenes';
import { WEIGHING_SCENES } from './weighing-scenes';

/** In the order of the contact sheets. */
export const SCENES: Scenes = {
  ...TAB_SCENES,
  ...TEMPLATE_SCENES,
  ...SCALE_SCENES,
  ...WEIGHING_SCENES,
  ...RESULT_SCENES,
  ...REPORT_SCENES,
  ...BACKUP_SCENES,
  ...ERROR_SCENES,
};
