export { AVOIDANCE_GUIDANCE, AVOIDED_KINDS } from './avoidance';
export {
  DOCTOR_NOTE_GUIDANCE,
  DOCTOR_QUESTIONS,
  DOCTOR_REQUESTS,
  LOSS_PERIOD_PROMPT,
  SUICIDE_QUESTION_ID,
  type DoctorAnswer,
  type DoctorQuestion,
} from './doctorNote';
export { WEEK_GUIDANCE, WEEK_SLOTS } from './myWeek';
export {
  NOT_EASED_GUIDANCE,
  NOT_EASED_PARTS,
  SUPERVISION_REASONS,
  type NotEasedPartId,
} from './notEased';
