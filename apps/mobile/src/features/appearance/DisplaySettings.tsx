import { MAX_TEXT_SCALE, MIN_TEXT_SCALE, type Profile } from '@linden/shared';
import { StyleSheet } from 'react-native';

import {
  AppText,
  ChoiceChip,
  ChoiceGroup,
  Column,
  GlyphButton,
  Row,
  RowGroup,
  SwitchRow,
} from '@/components/ui';
import { presentSaveFailure, useProfile } from '@/hooks';
import { layoutMetrics, gaps } from '@/theme';

const TEXT_SCALE_STEP_PERCENT = 10;

const APPEARANCE_OPTIONS = [
  { appearance: 'system', label: 'System' },
  { appearance: 'light', label: 'Light' },
  { appearance: 'dark', label: 'Dark' },
] as const;

function TextSizeControl({
  textScale,
  onChange,
}: {
  textScale: number;
  onChange: (textScale: number) => void;
}) {
  const percent = Math.round(textScale * 100);
  return (
    <Column style={styles.control}>
      <AppText variant="bodyStrong">Text size</AppText>
      <Row style={styles.stepper}>
        <GlyphButton
          isRepeatable
          icon="minus"
          accessibilityLabel="Smaller text"
          variant="secondary"
          size={layoutMetrics.controlHeight}
          disabled={textScale <= MIN_TEXT_SCALE}
          onPress={() =>
            onChange(Math.max(MIN_TEXT_SCALE, (percent - TEXT_SCALE_STEP_PERCENT) / 100))
          }
        />
        <AppText variant="heading">{`${percent}%`}</AppText>
        <GlyphButton
          isRepeatable
          icon="plus"
          accessibilityLabel="Larger text"
          variant="secondary"
          size={layoutMetrics.controlHeight}
          disabled={textScale >= MAX_TEXT_SCALE}
          onPress={() =>
            onChange(Math.min(MAX_TEXT_SCALE, (percent + TEXT_SCALE_STEP_PERCENT) / 100))
          }
        />
      </Row>
      <AppText variant="prose" color="textMuted">
        This is how your reading will look.
      </AppText>
    </Column>
  );
}

export function DisplaySettings() {
  const { profile, updateProfile } = useProfile();
  if (!profile) return null;

  function saveChanges(changes: Partial<Profile>) {
    updateProfile(changes).catch(presentSaveFailure);
  }

  return (
    <RowGroup>
      <TextSizeControl
        textScale={profile.textScale}
        onChange={(textScale) => saveChanges({ textScale })}
      />
      <Column style={styles.control}>
        <ChoiceGroup label="Appearance" role="radiogroup">
          {APPEARANCE_OPTIONS.map(({ appearance, label }) => (
            <ChoiceChip
              key={appearance}
              role="radio"
              label={label}
              isSelected={profile.appearance === appearance}
              onPress={() => saveChanges({ appearance })}
            />
          ))}
        </ChoiceGroup>
        <AppText variant="footnote" color="textMuted">
          Linden dims itself at night, unless you choose Light.
        </AppText>
      </Column>
      <SwitchRow
        icon="motion-pause-outline"
        tintName="sky"
        label="Reduce motion"
        description="Counting in place of moving pictures"
        isOn={profile.reduceMotion}
        onChange={(reduceMotion) => saveChanges({ reduceMotion })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  control: { padding: gaps[16] },
  stepper: { justifyContent: 'space-between' },
});
