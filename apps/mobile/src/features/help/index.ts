export { ContactEditorScreen } from './ContactEditorScreen';
export { HelpNowScreen } from './HelpNowScreen';
export { SafetyPlanScreen } from './SafetyPlanScreen';
export { SafetyPlanSectionScreen } from './SafetyPlanSectionScreen';
