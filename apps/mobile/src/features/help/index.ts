export { ContactEditorScreen } from './contacts/ContactEditorScreen';
export { ContactList } from './contacts/ContactList';
export { CrisisLines } from './countries/CrisisLines';
export { NumberSourcesScreen } from './countries/NumberSourcesScreen';
export { SupportServicesScreen } from './countries/SupportServicesScreen';
export { HelpNowScreen } from './HelpNowScreen';
export { SafetyPlanScreen } from './plan/SafetyPlanScreen';
export { SafetyPlanSectionScreen } from './plan/SafetyPlanSectionScreen';
