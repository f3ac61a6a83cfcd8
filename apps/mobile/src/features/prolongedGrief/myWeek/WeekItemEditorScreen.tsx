import { MAX_LENGTH, WEEK_SLOTS, type Week, type WeekItem } from '@linden/shared';

import { AppButton, LoadingPage, Page, Reveal } from '@/components/ui';
import { ValueField } from '@/features/values';
import type { ScreenProps } from '@/types/routes';

import { IdeaField } from '../IdeaField';
import { useWeek } from './useWeek';
import { useWeekItemForm } from './useWeekItemForm';

function WeekItemForm({ slotId, week }: { slotId: WeekItem['id']; week: Week }) {
  const form = useWeekItemForm(slotId, week);
  const slot = WEEK_SLOTS[slotId];
  const { previousAction } = form;
  const heading = previousAction
    ? { title: 'Make it smaller', subtitle: `It was: ${previousAction.text}` }
    : { title: slot.title };

  return (
    <Page
      {...heading}
      background="card"
      footer={<AppButton label="Save" onPress={form.saveItem} />}
    >
      {form.notices}
      <IdeaField
        label={previousAction ? 'What would be enough this week?' : slot.prompt}
        maxLength={MAX_LENGTH.actionText}
        ideas={form.ideas}
        onSelectIdea={form.selectIdea}
        {...form.bindText('text')}
      />
      <Reveal
        isActive={!form.restoredDraft && form.ideas.some(({ text }) => text === form.values.text)}
      >
        <ValueField
          suggestedLabels={slot.ideas.map(({ valueLabel }) => valueLabel)}
          selectedLabel={form.values.valueLabel}
          error={form.getError('valueLabel')}
          onSelect={(valueLabel) => form.setValues({ valueLabel })}
        />
      </Reveal>
    </Page>
  );
}

export function WeekItemEditorScreen({ route }: ScreenProps<'WeekItemEditor'>) {
  const { data: week, hasFailed, retry } = useWeek();
  if (week) return <WeekItemForm slotId={route.params.slotId} week={week} />;
  return <LoadingPage background="card" hasFailed={hasFailed} onRetry={retry} />;
}
