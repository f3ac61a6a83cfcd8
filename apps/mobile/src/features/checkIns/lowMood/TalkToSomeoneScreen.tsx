import { useNavigation } from '@react-navigation/native';

import { LinkRow, Page, RowGroup } from '@/components/ui';
import { ContactList } from '@/features/help';
import { useOpenHelpNow, useRecords } from '@/hooks';

/** Includes the crisis line, because most bereavement services are closed at night. */
export function TalkToSomeoneScreen() {
  const navigation = useNavigation();
  const openHelpNow = useOpenHelpNow();
  const hasContacts = useRecords('crisisContact').length > 0;
  const contactList = <ContactList title="Your own people" />;

  return (
    <Page title="Talk to someone" subtitle={'You can begin with "It has been hard."'}>
      {hasContacts && contactList}
      <RowGroup tintName="peach">
        <LinkRow
          icon="account-group-outline"
          tintName="peach"
          label="People who can help"
          description="Grief helplines, and groups for widows."
          onPress={() => navigation.navigate('SupportServices')}
        />
        <LinkRow
          icon="lifebuoy"
          tintName="peach"
          label="A crisis line"
          description="If it cannot wait."
          onPress={openHelpNow}
        />
      </RowGroup>
      {!hasContacts && contactList}
    </Page>
  );
}
