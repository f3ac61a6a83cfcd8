import { CRISIS_GUIDANCE } from '@linden/shared';

import { AppText, LinkRow, Notice, Page, RowGroup, Surface, TitledSection } from '@/components/ui';
import { CalmNowButton } from '@/features/breathing';
import { ReadingList } from '@/features/library';
import { useAccessMode } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { ContactList } from './contacts/ContactList';
import { CrisisLines } from './countries/CrisisLines';

export function HelpNowScreen({ navigation, route }: ScreenProps<'HelpNow'>) {
  const isRestricted = useAccessMode() === 'restricted';
  return (
    <Page
      key={route.params.visitId}
      title="Help now"
      subtitle="Linden is not an emergency service. These people can help."
    >
      <CrisisLines showsEmergencyNumber />
      <ContactList title="Your own people" isEditable />
      <RowGroup>
        {!isRestricted && (
          <LinkRow
            icon="shield-outline"
            tintName="peach"
            label="My safety plan"
            description="Your own steps for a very bad time."
            onPress={() => navigation.navigate('SafetyPlan')}
          />
        )}
        <LinkRow
          icon="account-group-outline"
          tintName="peach"
          label="People who can help"
          description="Grief helplines, and groups for widows."
          onPress={() => navigation.navigate('SupportServices')}
        />
      </RowGroup>
      <TitledSection title="If you feel you cannot go on">
        <Surface>
          {CRISIS_GUIDANCE.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Surface>
        <CalmNowButton />
      </TitledSection>
      <TitledSection title="To read or hear">
        <ReadingList category="safety" />
      </TitledSection>
      <Notice
        icon="shield-outline"
        message="Nobody reads what you write here, and Linden can miss signs that you need help. If a life is in danger, call your emergency number now."
      />
    </Page>
  );
}
