import { useNavigation } from '@react-navigation/native';

import { AppButton } from '@/components/ui';

import { SaveThoughtButton } from './SaveThoughtButton';
import type { ThoughtForm } from './useThoughtForm';

/** The main action of each stage. */
export function UnhookFooter({ form }: { form: ThoughtForm }) {
  const navigation = useNavigation();
  switch (form.stage.name) {
    case 'editing':
      return <AppButton label="Continue" onPress={form.submitThought} />;
    case 'reframed':
      return <SaveThoughtButton form={form} variant="primary" />;
    case 'help':
      return <AppButton label="Open Help now" onPress={() => navigation.navigate('HelpNow')} />;
  }
}
