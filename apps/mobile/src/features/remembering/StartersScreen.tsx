import {
  LETTER_STARTERS,
  MEMORY_STARTER_THEMES,
  renderStarter,
  type TemplateText,
} from '@linden/shared';

import { AppButton, Page } from '@/components/ui';
import { PromptChoices } from '@/features/journal';
import type { ScreenProps } from '@/types/routes';

import { DictationTip } from './DictationTip';
import { usePartnerName } from './usePartnerName';

const CONTENT_BY_KIND = {
  memory: { title: 'Add a memory', themes: MEMORY_STARTER_THEMES },
  partnerLetter: { title: 'Write a letter', themes: [LETTER_STARTERS] },
};

/** The editor replaces this screen, so that Save returns to Remembering. */
export function StartersScreen({ navigation, route }: ScreenProps<'Starters'>) {
  const { kind } = route.params;
  const { title, themes } = CONTENT_BY_KIND[kind];
  const partnerName = usePartnerName();

  function openStarter(template: TemplateText) {
    navigation.replace('JournalEditor', { kind, ...renderStarter(template, partnerName).defaults });
  }

  return (
    <Page
      title={title}
      subtitle="Tap a line to start from."
      footer={
        <AppButton
          label="Use a blank page"
          variant="secondary"
          onPress={() => navigation.replace('JournalEditor', { kind })}
        />
      }
    >
      <DictationTip />
      <PromptChoices
        themes={themes}
        getLabel={(template) => renderStarter(template, partnerName).label}
        onSelect={openStarter}
      />
    </Page>
  );
}
