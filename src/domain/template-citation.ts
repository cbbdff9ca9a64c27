import { LANGUAGES, resolveText } from './language';
import { FIGURE_NAMES, type Template } from './template';
import { convertTemplate } from './template-conversion';

/** The figures and what gives them their meaning. The order and labels of points do not count. */
function serializeFigures(template: Template): string {
  const metricTemplate = convertTemplate(template, 'metric');
  return JSON.stringify([
    FIGURE_NAMES.map((name) => metricTemplate[name]),
    metricTemplate.points.map(({ position, arm }) => `${position} ${arm}`).sort(),
    LANGUAGES.map((language) => resolveText(template.datumNote, language)),
    template.limitBasis,
  ]);
}

/** `template` cites the sources of `original` only while it has the figures that they give. */
export function inheritCitation(template: Template, original: Template): Template {
  return serializeFigures(template) === serializeFigures(original)
    ? { ...template, sources: original.sources, armBasis: original.armBasis }
    : { ...template, sources: [], armBasis: null };
}
