import type { PieceDeclaration } from './declarations';
import { LEAF_EXERCISE } from './leafExercise';

interface ToolDeclaration extends PieceDeclaration<string> {
  kind: 'tool';
  /** The app type-checks these three against its icons, tints and parameterless routes. */
  icon: string;
  tint: string;
  routeName: string;
}

/** Screens that Find support lists, finds and links to from readings. */
export const TOOLS = [
  {
    kind: 'tool',
    id: 'helpNow',
    title: 'Help now',
    summary: 'Crisis lines and emergency numbers. Talk to someone now.',
    icon: 'lifebuoy',
    tint: 'peach',
    routeName: 'HelpNow',
    topicIds: [],
    loadDetails: () => ({
      searchTerms: `
        help, help me, i need help now, urgent, emergency, crisis, crisis line, helpline,
        hotline, phone number, call someone, talk to someone right now, samaritans, lifeline,
        988, 999, 911, 111, 000, 112, desperate, cant cope, cant take any more,
        cant do this anymore, unbearable, in danger, chest pain, chest hurts,
        having a heart attack, having a stroke, fainted, slurred speech, numb arm,
        is anyone there`,
    }),
  },
  {
    kind: 'tool',
    id: 'thingsToSortOut',
    title: 'Things to sort out',
    summary: 'Who to tell and what to claim, one task at a time.',
    icon: 'clipboard-text-outline',
    tint: 'amber',
    routeName: 'ThingsToSortOut',
    topicIds: ['moneyHomeAndWork', 'earlyDays'],
    loadDetails: () => ({
      searchTerms: `
        checklist, to do list, paperwork, admin, sadmin, forms, what to do when someone dies,
        what to do first, where do i start, who to notify, who do i need to tell, deadlines,
        time limits, register the death, death certificate, registrar, funeral costs,
        pay for the funeral, funeral grant, bank, joint account, account frozen,
        close his accounts, credit card, his debts, loan, mortgage, landlord, tenancy, bills,
        utilities, change the name on bills, subscriptions, cancel his phone, voicemail,
        save voice messages, facebook, online accounts, passport, driving licence, car insurance,
        transfer the car, deeds, visa, leftover medicines, pharmacy, the will, no will, intestate,
        probate, letters of administration, estate, executor, inheritance, solicitor, lawyer,
        attorney, tax, tax return, pension, widows pension, benefits, survivor benefits,
        entitled to, what can i claim, allowance, life insurance, health insurance,
        death in service, compensation, veterans, bereavement support payment, tell us once, dwp,
        hmrc, pension credit, council tax, social security, lump sum, cobra, medicare, irs, 401k,
        cpp, qpp, oas, service canada, cra, bereaved partners pension, social welfare, prsi,
        centrelink, services australia, superannuation, super, ato, winz, acc, kiwisaver, ird,
        epf, epfo, provident fund, family pension, gratuity, nominee, pmjjby,
        legal heir certificate, succession certificate, uif, sassa, home affairs,
        master of the high court, road accident fund, sars`,
    }),
  },
  {
    kind: 'tool',
    id: 'supportServices',
    title: 'People who can help',
    summary: 'Grief helplines, and groups for widows.',
    icon: 'account-group-outline',
    tint: 'peach',
    routeName: 'SupportServices',
    topicIds: ['earlyDays', 'anxietyAndDepression', 'beingAlone'],
    loadDetails: () => ({
      searchTerms: `
        someone to talk to, need to talk, real person, support group, grief group, widows group,
        group near me, meet other widows, young widows, widowed young, bereavement support,
        grief helpline, counselling, counsellor, grief counseling, therapy, therapist, charity,
        cruse, griefline, too young to be a widow, widow at 30, in my thirties, forties,
        others like me, people who understand, who can i talk to, where can i get help`,
    }),
  },
  {
    kind: 'tool',
    id: 'doctorNote',
    title: 'A note for my doctor',
    summary: 'Tap through some questions, and take one page with you.',
    icon: 'stethoscope',
    tint: 'sky',
    routeName: 'DoctorNotes',
    topicIds: ['anxietyAndDepression', 'sleepAndHealth'],
    loadDetails: () => ({
      searchTerms: `
        note for my doctor, what to tell my doctor, what do i tell my gp, what to ask the doctor,
        doctors appointment, seeing the doctor tomorrow, prepare for an appointment, gp, nurse,
        physician, surgery, clinic, psychiatrist, referral, list my symptoms, symptom checklist,
        questionnaire, depression test, quiz, assessment, summary to print, show my doctor,
        doctor wont listen, i always say im fine, i cry at the doctors, cant explain how i feel`,
    }),
  },
  {
    kind: 'tool',
    id: 'notEased',
    title: 'When it has not eased',
    summary: 'After six months or more: small steps back to the things you miss.',
    icon: 'walk',
    tint: 'violet',
    routeName: 'NotEased',
    topicIds: ['anxietyAndDepression', 'memoriesAndYears'],
    loadDetails: () => ({
      searchTerms: `
        not eased, stuck, still stuck, no better, not getting any easier, help for prolonged grief,
        life on hold, want my life back, my week, plan my week, empty days, no routine,
        stopped going out, never leave the house, hermit, stopped seeing people, self care,
        avoid, avoiding, avoidance, keep away from, places we used to go, cant open the drawer,
        cant go into his shed, cant go in the room, cant look at photos, cant listen to our song,
        cant go back to our restaurant, face my fears, exposure, one step at a time`,
    }),
  },
  {
    kind: 'tool',
    id: 'breathing',
    title: 'Calm now',
    summary: 'Slow breathing, or another way to steady yourself.',
    icon: 'weather-windy',
    tint: 'teal',
    routeName: 'CalmNow',
    topicIds: ['anxietyAndDepression'],
    loadDetails: () => ({
      searchTerms: `
        breathing, breathing exercise, breathe, deep breaths, calm down, calm me, calming, relax,
        panicking now, overwhelmed, stressed`,
    }),
  },
  {
    kind: 'tool',
    id: 'leaf',
    title: LEAF_EXERCISE.title,
    summary: 'Watch one thought float by, without arguing with it.',
    icon: 'leaf',
    tint: 'sky',
    routeName: 'Leaf',
    topicIds: ['guiltAndAnger', 'anxietyAndDepression'],
    loadDetails: () => ({
      searchTerms: `
        leaf, leaves on a stream, stream, float away, unhook, if only, what ifs, should have,
        cant stop thinking, overthinking, going over and over, round and round, same thought,
        stuck in my head, on a loop, racing thoughts, mind wont stop, cant switch off, ruminating,
        dwelling, brooding, obsessing, intrusive thoughts, negative thoughts, nagging thought,
        let go of a thought, get it out of my head, quiet my mind, second guessing, hindsight`,
    }),
  },
  {
    kind: 'tool',
    id: 'makingRoom',
    title: 'Make room for a feeling',
    summary: 'Stay with one feeling for a few minutes, then rest.',
    icon: 'weather-partly-rainy',
    tint: 'violet',
    routeName: 'MakingRoom',
    topicIds: ['guiltAndAnger', 'memoriesAndYears'],
    loadDetails: () => ({
      searchTerms: `
        making room, sit with my feelings, let it out, so sad, sadness, sorrow, it hurts so much,
        pain is unbearable, heartache, heartbroken, my heart is broken, big emotions,
        overwhelming grief, anger, longing`,
    }),
  },
  {
    kind: 'tool',
    id: 'nights',
    title: 'Nights',
    summary: 'A quiet voice or a soft sound to fall asleep to.',
    icon: 'weather-night',
    tint: 'violet',
    routeName: 'Nights',
    topicIds: ['sleepAndHealth', 'earlyDays'],
    loadDetails: () => ({
      searchTerms: `
        cant sleep, help me sleep, fall asleep, insomnia, night time, bedtime, sleep sounds,
        white noise, rain, sea, ocean, nature sounds, music for sleep, sleep timer, wind, hum,
        fan`,
    }),
  },
  {
    kind: 'tool',
    id: 'whatHelps',
    title: 'What helps me',
    summary: 'Your note for a hard day, what has helped, and your people.',
    icon: 'heart-outline',
    tint: 'rose',
    routeName: 'WhatHelps',
    topicIds: ['anxietyAndDepression'],
    loadDetails: () => ({
      searchTerms: `
        favourites, favorites, saved, bookmarks, what helped before, my ratings, bad day,
        hard day, my note, note to myself`,
    }),
  },
  {
    kind: 'tool',
    id: 'remembering',
    title: 'Remembering',
    summary: 'Memories, letters and dates, kept on one page.',
    icon: 'flower-outline',
    tint: 'rose',
    routeName: 'Remembering',
    topicIds: ['memoriesAndYears'],
    loadDetails: () => ({
      searchTerms: `
        remembering, remembering him, ways to remember, something to remember him by,
        memory book, memory box, scrapbook, keepsake, keep his memory alive, my memories,
        print memories, life story, stories for the grandchildren, my letters, sentence starters`,
    }),
  },
  {
    kind: 'tool',
    id: 'safetyPlan',
    title: 'My safety plan',
    summary: 'Your own steps for a very bad time.',
    icon: 'shield-outline',
    tint: 'peach',
    routeName: 'SafetyPlan',
    topicIds: ['anxietyAndDepression'],
    loadDetails: () => ({
      searchTerms: `
        safety plan, crisis plan, keep myself safe, warning signs, suicidal thoughts, self harm`,
    }),
  },
  {
    kind: 'tool',
    id: 'values',
    title: 'Values & Actions',
    summary: 'Choose what matters, and plan one small thing.',
    icon: 'sprout-outline',
    tint: 'amber',
    routeName: 'Values',
    topicIds: ['memoriesAndYears'],
    loadDetails: () => ({
      searchTerms: `
        my values, my actions, what matters, goals, small steps, plan my day, routine,
        find a purpose, things to do, hobbies, volunteering, something to look forward to,
        get out of the house, keep busy, join a club, exercise, try something new`,
    }),
  },
  {
    kind: 'tool',
    id: 'checkIn',
    title: 'Check in',
    summary: 'Note how today is, in a few taps.',
    icon: 'weather-partly-cloudy',
    tint: 'sky',
    routeName: 'CheckIn',
    topicIds: [],
    loadDetails: () => ({
      searchTerms: `
        track my mood, mood tracker, mood diary, log how i feel`,
    }),
  },
  {
    kind: 'tool',
    id: 'freeEntry',
    title: 'Write in your journal',
    summary: 'A blank page that stays on this phone.',
    icon: 'notebook-outline',
    tint: 'teal',
    routeName: 'JournalEditor',
    topicIds: [],
    loadDetails: () => ({
      searchTerms: `
        journal, journaling, diary, write it down, write my feelings, vent, get it off my chest,
        writing prompts`,
    }),
  },
] as const satisfies readonly ToolDeclaration[];

export type Tool = (typeof TOOLS)[number];
