import type { TemplateText } from '@linden/shared';

import { AppButton, AppText, Paragraphs, Surface } from '@/components/ui';
import { useSharing, useTemplateRenderer } from '@/hooks';

/** Words meant for someone else. What is shown is exactly what is shared. */
export function MessageCard({ label, text }: { label: string; text: TemplateText }) {
  const { shareText } = useSharing();
  const renderText = useTemplateRenderer();
  return (
    <Surface tintName="sky">
      <AppText variant="heading" role="heading">
        {label}
      </AppText>
      <Paragraphs template={text} />
      <AppButton
        label="Share these words"
        icon="share-variant-outline"
        onPress={() => void shareText(renderText(text))}
      />
      <AppText variant="footnote">
        You choose who gets them. In a text or email, you can change them first.
      </AppText>
    </Surface>
  );
}
