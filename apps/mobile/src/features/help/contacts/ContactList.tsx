import { useNavigation } from '@react-navigation/native';

import { AppButton, AppText, RowGroup, TitledSection } from '@/components/ui';
import { useAccessMode, useRecords } from '@/hooks';

import { PersonRow } from '../phone/PersonRow';

interface ContactListProps {
  title: string;
  /** Adds Edit to each row. Without it, "Add a contact" shows only while the list is empty. */
  isEditable?: boolean;
}

export function ContactList({ title, isEditable = false }: ContactListProps) {
  const navigation = useNavigation();
  const contacts = useRecords('crisisContact');
  const isRestricted = useAccessMode() === 'restricted';
  const isEmpty = contacts.length === 0;
  const showsEditButtons = isEditable && !isRestricted;
  if (isRestricted && isEmpty) return null;

  const openEditor = (params?: { contactId: string }) =>
    navigation.navigate('ContactEditor', params, { pop: true });

  return (
    <TitledSection title={title}>
      {isEmpty ? (
        <AppText color="textMuted">
          Add someone you could ring, so that the number is here when you need it.
        </AppText>
      ) : (
        <RowGroup>
          {contacts.map(({ id, label, phone }) => (
            <PersonRow
              key={id}
              name={label}
              phone={phone}
              onEdit={showsEditButtons ? () => openEditor({ contactId: id }) : undefined}
            />
          ))}
        </RowGroup>
      )}
      {(showsEditButtons || isEmpty) && (
        <AppButton
          label="Add a contact"
          icon="plus"
          variant="secondary"
          onPress={() => openEditor()}
        />
      )}
    </TitledSection>
  );
}
