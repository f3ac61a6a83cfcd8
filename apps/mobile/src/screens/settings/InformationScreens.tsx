import type { ReactNode } from 'react';

import { AppText, LinkRow, Page, RowGroup, Surface } from '@/components/ui';
import type { ScreenProps } from '@/types/routes';

interface Topic {
  title: string;
  text: string;
}

const ABOUT_TOPICS: Topic[] = [
  {
    title: 'Self-help, not treatment',
    text: 'Linden does not replace a doctor, a counsellor or other professional care. It is not an emergency service. It gives no medical, legal or money advice.',
  },
  {
    title: 'Where the lessons come from',
    text: 'The five skills come from Doing What Matters in Times of Stress, a guide by the World Health Organization (2020). That guide is about stress, and we claim no proven effect on grief. The words and pictures here are our own. WHO did not make, review or endorse this app.',
  },
  {
    title: 'Not yet reviewed',
    text: 'No clinician has reviewed the content. If a practice makes you feel worse, you can stop at any time.',
  },
  {
    title: 'The voice',
    text: 'The voice you hear is synthetic. It was made by a computer. Every recording has its words in writing too.',
  },
  {
    title: 'With thanks',
    text: 'The safety plan follows the work of Stanley and Brown (2012). The typeface is Atkinson Hyperlegible Next, from the Braille Institute. The icons are Material Design Icons, from Pictogrammers. The voice is hibari, by Maureese Williams.',
  },
];

const PRIVACY_TOPICS: Topic[] = [
  {
    title: 'Nothing is sent',
    text: 'Linden has no account and never uses the internet. We cannot see what you write, or how you use the app.',
  },
  {
    title: 'Nobody reads your words',
    text: 'Linden looks for some phrases about self-harm, and for a run of hard check-ins, so that it can offer help. It does this on your phone alone, and it can miss things. It tells nobody, and keeps no record of it.',
  },
  {
    title: 'Your writing exists only here',
    text: 'It is left out of cloud backups. If this phone is lost, your writing is lost too, unless you have saved a backup from Settings.',
  },
  {
    title: 'When it can leave',
    text: `Only when you choose to send it. Anyone who has that copy can read it.

As a file: your journal, a backup, a page of memories, or a note for your doctor.

As text: your safety plan, your list of things to sort out, words from a reading, or a request to ring you.

On Android, a direct transfer to your next phone carries your writing too.`,
  },
  {
    title: 'If others use your phone',
    text: 'You can turn on Lock Linden in Settings. Calm now and Help now still open, with your contacts to call or text. Everything else stays hidden.',
  },
  {
    title: 'Deleting',
    text: 'What you delete is gone for good. If Linden ever has to rescue your writing, it keeps the damaged copy for 30 days, unless you remove it sooner. Erase all data removes everything at once.',
  },
];

interface TopicsPageProps {
  title: string;
  topics: Topic[];
  children?: ReactNode;
}

function TopicsPage({ title, topics, children }: TopicsPageProps) {
  return (
    <Page title={title}>
      {topics.map((topic) => (
        <Surface key={topic.title}>
          <AppText variant="subheading" role="heading">
            {topic.title}
          </AppText>
          <AppText>{topic.text}</AppText>
        </Surface>
      ))}
      {children}
    </Page>
  );
}

export function AboutAppScreen({ navigation }: ScreenProps<'About'>) {
  return (
    <TopicsPage title="About Linden" topics={ABOUT_TOPICS}>
      <RowGroup>
        <LinkRow
          label="Where the numbers come from"
          description="We read the helpline numbers on web pages. We have not rung them."
          onPress={() => navigation.navigate('NumberSources')}
        />
        <LinkRow
          label="Where the time limits come from"
          description="The official pages behind Things to sort out."
          onPress={() => navigation.navigate('TimeLimitSources')}
        />
      </RowGroup>
    </TopicsPage>
  );
}

export function PrivacyNoticeScreen() {
  return <TopicsPage title="Privacy" topics={PRIVACY_TOPICS} />;
}
