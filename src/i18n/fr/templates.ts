import type { Messages } from '../en';

export const templates: Messages['templates'] = {};
