export { DraftButton, DraftNotice, DraftOffer } from './DraftNotice';
export type { AutosavePolicy, FormStore } from './formStore';
export { RecordLoader } from './RecordLoader';
export { useDraft } from './useDraft';
export { useForm } from './useForm';
export { useFormControls, type EmbeddedForm } from './useFormControls';
