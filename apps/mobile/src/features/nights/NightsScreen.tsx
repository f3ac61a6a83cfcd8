import { getPractice, NIGHT_PRACTICES, NIGHT_SOUNDS } from '@linden/shared';

import { Page, RowGroup, TitledSection } from '@/components/ui';
import { PracticeRow } from '@/features/library';
import { EmergencySigns } from '@/features/sessions';
import { useAppTheme, useNightPalette } from '@/theme';

import { NightCard } from './NightCard';
import { SoundRow } from './SoundRow';
import { useLastNight } from './useLastNight';

const SUBTITLE = 'A voice or a sound that fades out, then lets your phone sleep.';

export function NightsScreen() {
  const { isLargeText } = useAppTheme();
  const { hasChosen } = useLastNight();
  useNightPalette();

  return (
    <Page
      title="Nights"
      {...(!isLargeText && { subtitle: SUBTITLE })}
      footer={<EmergencySigns isCompact />}
    >
      {hasChosen && <NightCard />}
      <RowGroup>
        <PracticeRow
          practice={getPractice('awakeAtNight')}
          description="A few minutes to steady yourself"
        />
      </RowGroup>
      <TitledSection title="A quiet voice">
        <RowGroup>
          {NIGHT_PRACTICES.map((practice) => (
            <PracticeRow key={practice.id} practice={practice} description={practice.summary} />
          ))}
        </RowGroup>
      </TitledSection>
      <TitledSection title="A sound, with no words">
        <RowGroup>
          {NIGHT_SOUNDS.map((sound) => (
            <SoundRow key={sound.id} sound={sound} />
          ))}
        </RowGroup>
      </TitledSection>
    </Page>
  );
}
