import type { SceneId } from '@linden/shared';
import { useState, type ReactNode } from 'react';

import { AppButton, AppText, Notice, Page } from '@/components/ui';
import { useCloseScreen } from '@/hooks';

import { GuideScene } from './GuideScene';

interface ContentWarningGateProps {
  content: { id: SceneId; title: string; contentWarning?: string };
  children: ReactNode;
}

/** Mounts its children only after the content's warning, if it has one, is accepted. */
export function ContentWarningGate({ content, children }: ContentWarningGateProps) {
  const closeScreen = useCloseScreen();
  const [isAccepted, setIsAccepted] = useState(false);
  if (content.contentWarning === undefined || isAccepted) return children;

  return (
    <Page
      footer={
        <>
          <AppButton label="Continue" onPress={() => setIsAccepted(true)} />
          <AppButton label="Skip this" variant="secondary" onPress={closeScreen} />
        </>
      }
    >
      <AppText variant="title" role="heading">
        {content.title}
      </AppText>
      <GuideScene sceneId={content.id} />
      <Notice
        isAnnounced
        icon="information-outline"
        tintName="sky"
        message={content.contentWarning}
      />
    </Page>
  );
}
