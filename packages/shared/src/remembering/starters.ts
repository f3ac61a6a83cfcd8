import { renderMessage, renderTemplate } from '../content/templates';
import type { TemplateText } from '../content/types';

const ELLIPSIS = '...';

/** Returns a starter's label, with the first words of her text or else the prompt above it. */
export function renderStarter(
  template: TemplateText,
  partnerName: string | null
): { label: string; defaults: { starter: string } | { prompt: string } } {
  if (template.endsWith(ELLIPSIS)) {
    const label = renderMessage(template, partnerName);
    return { label, defaults: { starter: `${label.slice(0, -ELLIPSIS.length)} ` } };
  }
  const prompt = renderTemplate(template, partnerName);
  return { label: prompt, defaults: { prompt } };
}
