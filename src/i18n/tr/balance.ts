import type { Messages } from '../en';

export const balance: Messages['balance'] = {};
