import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppButton, AppText, RowGroup, TitledSection } from '@/components/ui';
import { useAccessMode, useRecords } from '@/hooks';
import { createStyleHook, radii, layoutMetrics, gaps } from '@/theme';

import { PhoneRow } from './PhoneRow';

function Monogram({ label }: { label: string }) {
  const initials = label
    .split(' ', 2)
    .map((word) => [...word][0])
    .join('');
  return (
    <View aria-hidden style={useStyles().monogram}>
      <AppText variant="subheading" color="primaryText" maxScale={1}>
        {initials.toUpperCase()}
      </AppText>
    </View>
  );
}

export function ContactList() {
  const styles = useStyles();
  const navigation = useNavigation();
  const contacts = useRecords('crisisContact');
  const isEditable = useAccessMode() !== 'restricted';
  if (!isEditable && contacts.length === 0) return null;

  return (
    <TitledSection title="Your own people">
      {contacts.length === 0 ? (
        <AppText color="textMuted">
          Add someone you could ring, so that the number is here when you need it.
        </AppText>
      ) : (
        <RowGroup>
          {contacts.map(({ id, label, phone }) => (
            <PhoneRow key={id} name={label} phone={phone} leading={<Monogram label={label} />}>
              {isEditable && (
                <AppButton
                  label="Edit"
                  accessibilityLabel={`Edit ${label}`}
                  icon="pencil-outline"
                  variant="plain"
                  onPress={() =>
                    navigation.navigate('ContactEditor', { contactId: id }, { pop: true })
                  }
                  style={styles.editButton}
                />
              )}
            </PhoneRow>
          ))}
        </RowGroup>
      )}
      {isEditable && (
        <AppButton
          label="Add a contact"
          icon="plus"
          variant="secondary"
          onPress={() => navigation.navigate('ContactEditor')}
        />
      )}
    </TitledSection>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  monogram: {
    width: layoutMetrics.touchTarget,
    height: layoutMetrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  editButton: {
    alignSelf: 'flex-start',
    marginVertical: -gaps[8],
    paddingHorizontal: gaps[12],
  },
}));
