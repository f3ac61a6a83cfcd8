import { renderTemplate, type TemplateText } from '@linden/shared';

import { useAccessMode } from './useAccessMode';
import { useRecords } from './useRecords';

/** Returns a function that inserts the partner's name, unless access is restricted. */
export function useTemplateRenderer(): (template: TemplateText) => string {
  const [lossDetails] = useRecords('lossDetails');
  const isRestricted = useAccessMode() === 'restricted';
  const partnerName = isRestricted ? null : (lossDetails?.partnerName ?? null);
  return (template) => renderTemplate(template, partnerName);
}
