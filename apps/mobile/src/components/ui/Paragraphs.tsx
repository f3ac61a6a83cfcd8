import { splitParagraphs, type TemplateText } from '@linden/shared';

import { useTemplateRenderer } from '@/hooks';

import { AppText } from './AppText';
import { Column } from './Stack';

export function Paragraphs({ template }: { template: TemplateText }) {
  const renderText = useTemplateRenderer();
  return (
    <Column gap={16}>
      {splitParagraphs(renderText(template)).map((paragraph) => (
        <AppText key={paragraph} variant="prose">
          {paragraph}
        </AppText>
      ))}
    </Column>
  );
}
