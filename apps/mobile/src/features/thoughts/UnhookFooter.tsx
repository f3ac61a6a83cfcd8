import { AppButton } from '@/components/ui';
import { useOpenHelpNow } from '@/hooks';

import { SaveThoughtButton } from './SaveThoughtButton';
import type { ThoughtForm } from './useThoughtForm';

/** The main action of each stage. */
export function UnhookFooter({ form }: { form: ThoughtForm }) {
  const openHelpNow = useOpenHelpNow();
  switch (form.stage.name) {
    case 'editing':
      return <AppButton label="Continue" onPress={form.submitThought} />;
    case 'reframed':
      return <SaveThoughtButton form={form} variant="primary" />;
    case 'help':
      return <AppButton label="Open Help now" onPress={openHelpNow} />;
  }
}
