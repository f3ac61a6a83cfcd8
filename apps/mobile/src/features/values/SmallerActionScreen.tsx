import { fieldSchemas, listSmallerVersions, setActionStatus, type Action } from '@linden/shared';

import { RecordLoader, useForm } from '@/components/forms';
import { AppButton, ChoiceChip, ChoiceGroup, Page } from '@/components/ui';
import type { ScreenProps } from '@/types/routes';

import { getActionDraftKey } from './actionDraftKey';
import { ActionTextField } from './ActionTextField';

const SCHEMAS = { text: fieldSchemas.actionText };

function SmallerActionForm({ action }: { action: Action }) {
  const form = useForm({
    draftKey: getActionDraftKey('', action),
    schemas: SCHEMAS,
    initialValues: { text: action.text },
  });

  const saveAction = (status: Action['status'], message?: string) =>
    void form.save(
      ({ text }) => {
        const record = setActionStatus({ ...action, text }, status, new Date().toISOString());
        return [{ operation: 'save', type: 'action', record }];
      },
      { message }
    );

  return (
    <Page
      title="Make it smaller"
      subtitle="A small piece of it still counts."
      background="card"
      footer={<AppButton label="Save" onPress={() => saveAction('planned')} />}
    >
      {form.notices}
      <ActionTextField {...form.bindText('text')} />
      <ChoiceGroup role="radiogroup" label="Change the words, or tap one of these">
        {listSmallerVersions(form.values.text).map(({ label, text }) => (
          <ChoiceChip
            key={label}
            role="radio"
            label={label}
            isSelected={text === form.values.text}
            onPress={() => form.setValues({ text })}
          />
        ))}
      </ChoiceGroup>
      <AppButton
        label="Set it aside instead"
        icon="archive-outline"
        variant="plain"
        onPress={() => saveAction('dropped', 'Set aside. It is kept in Values & Actions.')}
      />
    </Page>
  );
}

export function SmallerActionScreen({ route }: ScreenProps<'SmallerAction'>) {
  return (
    <RecordLoader type="action" id={route.params.actionId}>
      {(action) => action && <SmallerActionForm action={action} />}
    </RecordLoader>
  );
}
