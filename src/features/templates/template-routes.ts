import type { Href } from 'expo-router';

/** `sourceId` is the template to duplicate, and `brandId` the brand to preselect. */
export type NewTemplateParameters = { sourceId?: string; brandId?: string };

export function getNewTemplateRoute(parameters: NewTemplateParameters = {}): Href {
  return { pathname: '/templates/new', params: parameters };
}
