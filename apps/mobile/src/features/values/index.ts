export { ActionEditorScreen } from './ActionEditorScreen';
export { ActionRow } from './ActionRow';
export { SmallerActionScreen } from './SmallerActionScreen';
export { ValueField } from './ValueField';
export { ValuePickerScreen } from './ValuePickerScreen';
export { ValuesScreen } from './ValuesScreen';
export { ValuesStep } from './ValuesStep';
