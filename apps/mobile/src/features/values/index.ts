export { getActionDraftKey } from './actionDraftKey';
export { ActionEditorScreen } from './ActionEditorScreen';
export { ValuePickerScreen } from './ValuePickerScreen';
export { ValuesScreen } from './ValuesScreen';
export { ValuesStep } from './ValuesStep';
