import type { Messages } from '../en';

export const pdf: Messages['pdf'] = {};
