import type { FollowUp } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import type { GlyphName } from '@/components/icons/Glyph';
import { LinkRow, RowGroup, TitledSection } from '@/components/ui';
import { useTemplateRenderer } from '@/hooks';

const FOLLOW_UP_ICONS: Record<FollowUp['type'], GlyphName> = {
  journal: 'pencil-outline',
  action: 'compass-outline',
  lesson: 'book-open-page-variant-outline',
};

export function FollowUpSection({ followUp }: { followUp: FollowUp }) {
  const navigation = useNavigation();
  const renderText = useTemplateRenderer();

  function openFollowUp() {
    switch (followUp.type) {
      case 'journal':
        return navigation.navigate('JournalEditor', { prompt: renderText(followUp.prompt) });
      case 'action':
        return navigation.navigate('ActionEditor', {
          valueLabel: followUp.valueLabel,
          initialText: followUp.actionText,
        });
      case 'lesson':
        return navigation.navigate('LessonDetail', { lessonId: followUp.lessonId });
    }
  }

  return (
    <TitledSection title="Afterwards, if you like">
      <RowGroup>
        <LinkRow
          label={followUp.label}
          icon={FOLLOW_UP_ICONS[followUp.type]}
          onPress={openFollowUp}
        />
      </RowGroup>
    </TitledSection>
  );
}
