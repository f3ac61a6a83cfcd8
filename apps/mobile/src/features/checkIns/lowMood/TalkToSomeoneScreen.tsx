import { useNavigation } from '@react-navigation/native';

import { LinkRow, Page, RowGroup } from '@/components/ui';
import { ContactList } from '@/features/help';

export function TalkToSomeoneScreen() {
  const navigation = useNavigation();
  return (
    <Page title="Talk to someone" subtitle={'You can begin with "It has been hard."'}>
      <RowGroup tintName="peach">
        <LinkRow
          icon="hand-heart-outline"
          tintName="peach"
          label="People who can help"
          description="Services that know about grief"
          onPress={() => navigation.navigate('SupportServices')}
        />
      </RowGroup>
      <ContactList title="Your own people" />
    </Page>
  );
}
