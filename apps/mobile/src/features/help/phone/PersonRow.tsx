import { getInitials } from '@linden/shared';
import { View } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { AppText } from '@/components/ui';
import { createStyleHook, layoutMetrics, radii, useAppTheme } from '@/theme';

import { PhoneRow } from './PhoneRow';

const CALL_REQUEST_LABEL = 'Text "Please ring me"';
// Has no name or detail of hers, because it can be sent while the app is locked.
const CALL_REQUEST_MESSAGE =
  'Please ring me as soon as you can. I am having a hard time and need to talk.';

function Monogram({ name }: { name: string }) {
  const { colors } = useAppTheme();
  const initials = getInitials(name);
  return (
    <View aria-hidden style={useStyles().monogram}>
      {initials === '' ? (
        <Glyph name="account-outline" color={colors.primaryText} />
      ) : (
        <AppText variant="subheading" color="primaryText" maxScale={1}>
          {initials}
        </AppText>
      )}
    </View>
  );
}

interface PersonRowProps {
  name: string;
  phone: string;
  onEdit?: (() => void) | undefined;
}

export function PersonRow(props: PersonRowProps) {
  const textMessage = {
    label: CALL_REQUEST_LABEL,
    accessibilityLabel: `${CALL_REQUEST_LABEL} to ${props.name}`,
    body: CALL_REQUEST_MESSAGE,
  };
  return <PhoneRow {...props} leading={<Monogram name={props.name} />} textMessage={textMessage} />;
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
}));
