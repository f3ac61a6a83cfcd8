import { getNarrationScript } from '@linden/shared';
import { memo, useState, type ReactNode } from 'react';

import { AppButton, AppText, Column, Reveal, Surface } from '@/components/ui';

const TranscriptText = memo(function TranscriptText({ audioAsset }: { audioAsset: string }) {
  return (
    <Surface>
      {getNarrationScript(audioAsset).segments.map((segment, index) => (
        <AppText key={index} variant="prose">
          {segment.text}
        </AppText>
      ))}
    </Surface>
  );
});

interface TranscriptProps {
  audioAsset: string;
  isInitiallyExpanded?: boolean;
  /** Shown after the text, while it is expanded. */
  children?: ReactNode;
}

export function Transcript({ audioAsset, isInitiallyExpanded = false, children }: TranscriptProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <>
      <Column gap={8}>
        <AppButton
          label={isExpanded ? 'Hide transcript' : 'Show transcript'}
          icon={isExpanded ? 'chevron-up' : 'text-long'}
          variant="plain"
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && (
          <Reveal>
            <TranscriptText audioAsset={audioAsset} />
          </Reveal>
        )}
      </Column>
      {isExpanded && children}
    </>
  );
}
