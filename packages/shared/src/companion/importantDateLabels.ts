import { renderTemplate } from '../content';
import { MAX_LENGTH } from '../records';

/** Stored labels are recognized by these exact words, so a template must never be reworded. */
const LABEL_TEMPLATES = [
  'Our anniversary',
  "{Partner}'s birthday",
  'The day we met',
  'My birthday',
  'The day {partner} died',
];

/** A label omits a partnerName that would make it too long. */
export function listSuggestedDateLabels(partnerName: string | null): string[] {
  return LABEL_TEMPLATES.map((template) => {
    const label = renderTemplate(template, partnerName);
    return label.length <= MAX_LENGTH.label ? label : renderTemplate(template, null);
  });
}

/** Renders a suggested label again with newName. Any other label is returned unchanged. */
export function replaceNameInDateLabel(
  label: string,
  oldName: string | null,
  newName: string | null
): string {
  return listSuggestedDateLabels(newName)[listSuggestedDateLabels(oldName).indexOf(label)] ?? label;
}
