export { getActionDraftKey } from './actionDraftKey';
export { ActionEditorScreen } from './ActionEditorScreen';
export { ActionRow } from './ActionRow';
export { ValuePickerScreen } from './ValuePickerScreen';
export { ValuesScreen } from './ValuesScreen';
export { ValuesStep } from './ValuesStep';
