import type { Messages } from '../en';

export const scales: Messages['scales'] = {};
