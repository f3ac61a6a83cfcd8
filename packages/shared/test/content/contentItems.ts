import {
  CALM_PRACTICES,
  CIRCUMSTANCES,
  CRISIS_GUIDANCE,
  ELSEWHERE_GUIDANCE,
  EMERGENCY_SIGNS_TEXT,
  HARD_MOMENTS,
  JOURNAL_PROMPT_THEMES,
  LESSONS,
  listNarrationScripts,
  NIGHT_PRACTICES,
  READINGS,
  SAFETY_PLAN_PARTS,
  TOPICS,
  WEEKLY_NOTES,
  type HardMoment,
  type NarrationScript,
  type Step,
} from '../../src/content';
import {
  AVOIDANCE_GUIDANCE,
  AVOIDED_KINDS,
  DOCTOR_NOTE_GUIDANCE,
  DOCTOR_QUESTIONS,
  DOCTOR_REQUESTS,
  LOSS_PERIOD_PROMPT,
  NOT_EASED_GUIDANCE,
  NOT_EASED_PARTS,
  SUPERVISION_REASONS,
  WEEK_GUIDANCE,
  WEEK_SLOTS,
} from '../../src/content/care';
import { STEPS } from '../../src/content/lessons';
import { LETTER_STARTERS, MEMORY_STARTER_THEMES } from '../../src/content/memoryStarters';
import { TOOLS } from '../../src/content/tools';
import { TOPIC_PROMPTS } from '../../src/content/topicPrompts';
import { PAPERWORK_ITEMS } from './paperworkItems';

interface ContentItem {
  id: string;
  /** Titles and choices. They are excluded from the reading grade, which they would lower. */
  labels: readonly string[];
  prose: readonly string[];
}

export function getTranscript(script: NarrationScript): string {
  return script.segments.map((segment) => segment.text).join('\n');
}

function createStepItem(step: Step): ContentItem {
  return {
    id: step.id,
    labels: [
      step.title,
      ...(step.type === 'unhook' ? step.exampleThoughts : []),
      ...(step.type === 'values' ? step.exampleActions : []),
    ],
    prose: 'prompt' in step ? [step.body, step.prompt] : [step.body],
  };
}

function createHardMomentItem(moment: HardMoment): ContentItem {
  const { followUp } = moment;
  return {
    id: moment.id,
    labels: [moment.title, followUp.label, followUp.type === 'action' ? followUp.actionText : ''],
    prose: [
      moment.summary,
      moment.contentWarning ?? '',
      moment.recognition,
      followUp.type === 'journal' ? followUp.prompt : '',
    ],
  };
}

/** All programme text, grouped into the units that are graded separately. */
export const CONTENT_ITEMS: readonly ContentItem[] = [
  ...STEPS.map(createStepItem),
  ...HARD_MOMENTS.map(createHardMomentItem),
  ...LESSONS.map(({ id, title, summary, closing }) => ({
    id,
    labels: [title, closing.skill.title],
    prose: [summary, closing.words, closing.skill.text, closing.next.text],
  })),
  ...[...NIGHT_PRACTICES, ...CALM_PRACTICES].map(({ id, title, summary }) => ({
    id,
    labels: [title],
    prose: [summary],
  })),
  ...READINGS.map((reading) => ({
    id: reading.id,
    labels: [reading.title],
    prose: [reading.summary, reading.contentWarning ?? '', reading.loadDetails().body],
  })),
  ...READINGS.flatMap(({ id, loadDetails }) => {
    const { message } = loadDetails();
    return message ? { id: `${id} message`, labels: [message.label], prose: [message.text] } : [];
  }),
  ...WEEKLY_NOTES.map(({ id, title, nextStep, loadBody }) => ({
    id: `note ${id}`,
    labels: [title, nextStep.type === 'action' ? nextStep.actionText : ''],
    prose: [loadBody(), nextStep.type === 'journal' ? nextStep.prompt : ''],
  })),
  ...listNarrationScripts().map((script) => ({
    id: script.audioAsset,
    labels: [],
    prose: [getTranscript(script)],
  })),
  ...Object.entries({ TOPICS, TOOLS, TOPIC_PROMPTS }).map(([id, items]) => ({
    id,
    labels: items.map((item) => item.title),
    prose: items.map((item) => item.summary),
  })),
  {
    id: 'CIRCUMSTANCES',
    labels: CIRCUMSTANCES.map((circumstance) => circumstance.title),
    prose: CIRCUMSTANCES.map((circumstance) => circumstance.label),
  },
  ...[...MEMORY_STARTER_THEMES, LETTER_STARTERS].map(({ title, prompts }) => ({
    id: `${title} starters`,
    labels: [title],
    prose: prompts,
  })),
  ...JOURNAL_PROMPT_THEMES.map((theme) => ({
    id: `${theme.title} prompts`,
    labels: [theme.title],
    prose: theme.prompts,
  })),
  ...Object.entries(SAFETY_PLAN_PARTS).map(([id, part]) => ({
    id,
    labels: [part.title, ...part.suggestions],
    prose: [part.question],
  })),
  {
    id: 'DOCTOR_QUESTIONS',
    labels: DOCTOR_QUESTIONS.flatMap(({ topic, answers }) => [
      topic,
      ...answers.map((answer) => answer.label),
    ]),
    prose: [
      LOSS_PERIOD_PROMPT,
      ...DOCTOR_QUESTIONS.flatMap(({ prompt, hint }) => [prompt, hint ?? '']),
    ],
  },
  { id: 'DOCTOR_REQUESTS', labels: [], prose: DOCTOR_REQUESTS.map((request) => request.label) },
  ...Object.entries({
    DOCTOR_NOTE_GUIDANCE,
    NOT_EASED_GUIDANCE,
    SUPERVISION_REASONS,
    WEEK_GUIDANCE,
    AVOIDANCE_GUIDANCE,
  }).map(([id, texts]) => ({ id, labels: [], prose: Object.values<string>(texts) })),
  ...Object.values(NOT_EASED_PARTS).map(({ title, summary }) => ({
    id: title,
    labels: [title],
    prose: [summary],
  })),
  ...Object.entries(WEEK_SLOTS).map(([id, { title, prompt, ideas }]) => ({
    id: `${id} slot`,
    labels: [title, ...ideas.flatMap((idea) => [idea.text, idea.smallerText])],
    prose: [prompt],
  })),
  ...AVOIDED_KINDS.map(({ id, label, examples, stepIdeas }) => ({
    id: `avoided ${id}`,
    labels: [label, ...examples],
    prose: stepIdeas.map((idea) => `${idea}.`),
  })),
  ...PAPERWORK_ITEMS,
  { id: 'crisis guidance', labels: [], prose: [...CRISIS_GUIDANCE, ELSEWHERE_GUIDANCE] },
  { id: 'EMERGENCY_SIGNS_TEXT', labels: [], prose: [EMERGENCY_SIGNS_TEXT] },
];
