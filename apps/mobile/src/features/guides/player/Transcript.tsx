import { getNarrationScript } from '@linden/shared';
import { useState } from 'react';

import { AppButton, AppText, Column, Surface } from '@/components/ui';

export function Transcript({ audioAsset }: { audioAsset: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column gap={8}>
      <AppButton
        label={isExpanded ? 'Hide transcript' : 'Show transcript'}
        icon={isExpanded ? 'chevron-up' : 'text-long'}
        variant="plain"
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Surface>
          {getNarrationScript(audioAsset).segments.map((segment, index) => (
            <AppText key={index} variant="prose">
              {segment.text}
            </AppText>
          ))}
        </Surface>
      )}
    </Column>
  );
}
