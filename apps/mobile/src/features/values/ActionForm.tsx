import { AppButton, Column, DeleteButton, Notice, Page } from '@/components/ui';

import { ActionIdeas } from './ActionIdeas';
import { ActionTextField } from './ActionTextField';
import { DueDateField } from './DueDateField';
import { useActionForm, type ActionFormOptions } from './useActionForm';
import { ValueField } from './ValueField';

export function ActionForm(options: ActionFormOptions) {
  const { storedAction, valueLabel, initialText, stepId } = options;
  const form = useActionForm(options);
  const status = storedAction?.status ?? 'planned';

  return (
    <Page
      title={storedAction ? 'Edit action' : 'New action'}
      subtitle={
        form.asksForValue
          ? 'Kept in Journal, under Values & Actions'
          : `For ${form.values.valueLabel}`
      }
      background="card"
      footer={<AppButton label="Save" onPress={() => form.saveAction(status)} />}
    >
      {form.notices}
      {storedAction && initialText !== undefined && (
        <Notice icon="check" message="You have already planned this. You can change it here." />
      )}
      {status === 'dropped' && (
        <Notice icon="archive-outline" tintName="amber" message="You set this one aside.">
          <AppButton label="Bring back" onPress={() => form.saveAction('planned')} />
        </Notice>
      )}
      <ActionTextField {...form.bindText('text')} />
      {stepId !== undefined && (
        <ActionIdeas
          stepId={stepId}
          text={form.values.text}
          onSelect={(text) => form.setValues({ text })}
        />
      )}
      {form.asksForValue && (
        <ValueField
          selectedLabel={form.values.valueLabel}
          suggestedLabels={valueLabel ? [valueLabel] : []}
          error={form.getError('valueLabel')}
          onSelect={(label) => form.setValues({ valueLabel: label })}
        />
      )}
      <DueDateField
        dueDate={form.values.dueDate}
        onChange={(dueDate) => form.setValues({ dueDate })}
      />
      {storedAction && (
        <Column gap={8}>
          {status === 'planned' && (
            <AppButton
              label="Set aside"
              icon="archive-outline"
              variant="secondary"
              onPress={() => form.saveAction('dropped')}
            />
          )}
          <DeleteButton recordName="action" onDelete={form.deleteAction} />
        </Column>
      )}
    </Page>
  );
}
