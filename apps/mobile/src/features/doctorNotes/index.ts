export { DoctorHandOverScreen } from './DoctorHandOverScreen';
export { DoctorNoteLink } from './DoctorNoteLink';
export { DoctorNoteScreen } from './DoctorNoteScreen';
export { DoctorNotesScreen } from './DoctorNotesScreen';
export { DoctorQuestionsScreen } from './questions/DoctorQuestionsScreen';
