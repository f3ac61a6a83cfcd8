import {
  LETTER_STARTERS,
  MEMORY_STARTER_THEMES,
  renderStarter,
  type TemplateText,
} from '@linden/shared';

import { AppButton, Notice, Page } from '@/components/ui';
import { PromptChoices } from '@/features/journal';
import { useSettings } from '@/hooks';
import { useAppTheme } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { useDictationTip } from './useDictationTip';

const DICTATION_TIP =
  "Sore hands? The microphone on your keyboard can type for you. It is your phone's own, with its own privacy settings.";

const CONTENT_BY_KIND = {
  memory: { title: 'Add a memory', themes: MEMORY_STARTER_THEMES },
  partnerLetter: { title: 'Write a letter', themes: [LETTER_STARTERS] },
};

/** The editor replaces this screen, so that Save returns to Remembering. */
export function StartersScreen({ navigation, route }: ScreenProps<'Starters'>) {
  const { kind } = route.params;
  const { title, themes } = CONTENT_BY_KIND[kind];
  const [{ partnerName }] = useSettings('lossDetails');
  const { isTipShown, hideTip } = useDictationTip();
  const isListOutOfView = useAppTheme().isLargeText && isTipShown;

  function openStarter(template: TemplateText) {
    navigation.replace('JournalEditor', { kind, ...renderStarter(template, partnerName).defaults });
  }

  return (
    <Page
      title={title}
      subtitle="Tap a line to start from."
      footer={
        isListOutOfView ? (
          <AppButton label="Show the lines" onPress={hideTip} />
        ) : (
          <AppButton
            label="Use a blank page"
            variant="secondary"
            onPress={() => navigation.replace('JournalEditor', { kind })}
          />
        )
      }
    >
      {isTipShown && <Notice icon="microphone-outline" tintName="sky" message={DICTATION_TIP} />}
      <PromptChoices
        themes={themes}
        getLabel={(template) => renderStarter(template, partnerName).label}
        onSelect={openStarter}
      />
    </Page>
  );
}
