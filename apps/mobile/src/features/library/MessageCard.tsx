import { renderMessage, type TemplateText } from '@linden/shared';

import { AppButton, AppText, Surface } from '@/components/ui';
import { useSettings, useSharing } from '@/hooks';

/** Words meant for someone else. What is shown is exactly what is shared. */
export function MessageCard({ label, text }: { label: string; text: TemplateText }) {
  const { shareText } = useSharing();
  const [{ partnerName }] = useSettings('lossDetails');
  const message = renderMessage(text, partnerName);
  return (
    <Surface tintName="sky">
      <AppText variant="heading" role="heading">
        {label}
      </AppText>
      <AppText variant="prose">{message}</AppText>
      <AppButton
        label="Share these words"
        icon="share-variant-outline"
        onPress={() => void shareText(message)}
      />
      <AppText variant="footnote">
        You choose who gets them. In a text or email, you can change them first.
      </AppText>
    </Surface>
  );
}
