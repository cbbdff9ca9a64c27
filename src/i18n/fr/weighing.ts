import type { Messages } from '../en';

export const weighing: Messages['weighing'] = {};
