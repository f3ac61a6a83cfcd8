import { ANY_MONTH, defineReading } from '../../declarations';
import { SOURCES } from '../sources';

const CONTENT_WARNING =
  'This speaks of suicide. It gives no details of how anyone died. You can skip it, or stop at any point.';

export const SUICIDE_READINGS = [
  defineReading({
    id: 'suicideBlame',
    title: 'Blame and stigma after a suicide',
    summary: 'When fingers point, including your own.',
    audioAsset: 'reading_suicide_blame',
    scene: { artwork: 'HillsideVillage', tint: 'teal' },
    topicIds: ['circumstances'],
    suitableMonths: ANY_MONTH,
    circumstanceIds: ['suicide'],
    contentWarning: CONTENT_WARNING,
    loadDetails: () => ({
      body: `After other deaths, people bring food. After a suicide, some bring questions, and some cross the street. You may have been asked if you saw it coming. You have probably asked yourself, far more harshly.

Here is what is known. Suicide has no single cause. Many things come together, and some can't be seen from outside. It happens to people who are loved, and to people who are getting care. It happens after quarrels, and after good days.

Blame is what people reach for when they can't stand not knowing. A family in pain can aim it at whoever stood nearest. You are not bound to keep standing there. Say, "I am grieving too, and I won't talk about fault." Then end the call.

{Partner} had a whole life, and you are allowed to talk about the rest of it. There are groups for people bereaved by suicide. Nobody there will flinch, and you can tell the funny stories too.

If the blame has got inside you, tell a doctor. If it ever says that you don't deserve to be here, tap Help now and call.`,
      nextIds: ['helpNow', 'askingWhy', 'ownLifeAfterSuicide', 'supportServices'],
      sources: [SOURCES.cdcSuicide],
      searchTerms: `
        he killed himself, he took his own life, he ended his life, he committed suicide,
        died by suicide, his suicide, suicide widow, suicide loss, bereaved by suicide, survivor,
        hanged himself, shot himself, his family blame me, people blame me,
        blame myself for his suicide, was it my fault, should have seen the signs,
        could have stopped him, we argued before, stigma, shame, ashamed, gossip, sin,
        hung himself, drove him to it, in laws blame me, say it was my fault, chose to leave,
        chose to die`,
    }),
  }),
  defineReading({
    id: 'howDidTheyDie',
    title: 'Being asked "How did they die?"',
    summary: 'Three answers to have ready.',
    audioAsset: 'reading_how_did_they_die',
    scene: { artwork: 'QuietStreet', tint: 'sky' },
    topicIds: ['circumstances'],
    suitableMonths: ANY_MONTH,
    circumstanceIds: ['suicide'],
    contentWarning: CONTENT_WARNING,
    loadDetails: () => ({
      body: `It comes at the bus stop, or from the person cutting your hair. It tends to come when you have your hands full.

Being asked does not put you in debt. Have three answers ready, and pick one on the spot.

The first shuts the door. "I don't talk about that, but thank you for caring."

The second tells the truth and stops. "It was suicide. I won't go into it."

The third is for the few you trust. "It was suicide, and I would like to talk. Have you got time?"

If anyone asks for details, say, "That part is private." A thing can be private without being shameful. You can give one answer today and another next year. If you once said something else because it was all you could manage, put it right later, or leave it.

Say each one aloud at home first, so that your mouth knows the way.

Even a good answer can leave you shaking. Ring someone afterwards. If there is no one, or your thoughts turn dark, tap Help now for people to call.`,
      message: {
        label: 'Words for someone who can tell others',
        text: `Could you let people know for me? You can say that {partner} died by suicide, and that I am not sharing any details. Please ask them not to guess at reasons, or post about it. I would still like to hear from them, and I would love to hear their memories.`,
      },
      nextIds: ['helpNow', 'hurtfulRemarks', 'suicideBlame', 'supportServices'],
      searchTerms: `
        people ask how he died, keep asking what happened, how did he die,
        what do i say when people ask, what to tell people, how to tell people it was suicide,
        dont want to say how he died, nosy questions, prying, want details,
        lied about how he died, cause of death, keep it private, asked how it happened,
        asks how he died, curious`,
    }),
  }),
  defineReading({
    id: 'tellingChildrenSuicide',
    title: 'Telling children about a suicide',
    summary: 'True words for each age.',
    audioAsset: 'reading_telling_children_suicide',
    scene: { artwork: 'ArmchairAndBlanket', tint: 'teal' },
    topicIds: ['circumstances'],
    suitableMonths: ANY_MONTH,
    isOnRequestOnly: true,
    circumstanceIds: ['suicide'],
    contentWarning: CONTENT_WARNING,
    loadDetails: () => ({
      body: `Children tend to find out. It is better that they hear it from you, a piece at a time. Have another adult with you. If you have already said something else, you can begin again.

For a child under five, start with the first piece. Say who has died, and that they can't come back.

From about five to ten, add a little. "It is called suicide. That means a person made their own body stop working. Their thoughts were very muddled, and they could not see that there was help." Then answer only what is asked.

Older children need the plain truth soon, before it reaches their phones. Say that there is never just one reason, and that you have questions too.

At every age, leave out the details. And say these things many times. "Nothing you did made this happen. You are loved. If you ever feel very bad, tell me, and we will get help."

A doctor or a children's grief service can help you prepare. If a child talks of wanting to die, act at once. Tap Help now for numbers to call.`,
      message: {
        label: 'Words for the school',
        text: `I need to let you know that {partner} has died by suicide. Please speak to me before anything is said to staff or pupils, so that I can tell you what my child knows and the words we use. Please share no details. I would like one adult whom my child can go to at any time, and a call the same day if you are worried or hear rumours.`,
      },
      nextIds: ['helpNow', 'talkingWithChildren', 'parentingAlone', 'supportServices'],
      sources: [SOURCES.nhsChildren, SOURCES.cdcSuicide, SOURCES.afterASuicide],
      searchTerms: `
        how do i tell my kids it was suicide, tell the children he killed himself,
        tell my son his dad took his own life, tell my daughter how her father died,
        explain suicide to a child, kids dont know it was suicide,
        should i tell the kids the truth, lied to the children, dad died by suicide,
        what to tell the school, kids think it was an accident, how daddy died`,
    }),
  }),
  defineReading({
    id: 'policeAndInquests',
    title: 'Police and inquests',
    summary: 'What happens, and what to ask.',
    audioAsset: 'reading_police_and_inquests',
    scene: { artwork: 'FilesAndGlasses', tint: 'violet' },
    topicIds: ['circumstances'],
    suitableMonths: { from: 0, until: 18 },
    circumstanceIds: ['suicide', 'suddenDeath'],
    contentWarning: CONTENT_WARNING,
    loadDetails: () => ({
      body: `When a death is sudden, or may be suicide, officials have to look into it. Police ask questions. They sometimes take away a phone or a letter. It can make you feel accused, but these steps are routine.

What follows depends on where you are. There may be a medical report, and a hearing called an inquest. Its job is to find the facts. It can take many months, and grief can feel on hold until then.

Get the name of one person to ring, and ask them these things. When will I get the belongings back? What can I show the bank until the death certificate comes? Will I have to speak? Could the press be there? Where can I get legal advice?

Reports are written in cold language. You can leave one sealed, or open it with your doctor. At a hearing, ask to be warned before any details, so that you can step out.

The finding may not tell you why. Take someone with you, and keep the next day empty.

If the wait or the day itself is more than you can bear, tap Help now and call.`,
      nextIds: ['helpNow', 'askingWhy', 'imagesOfDeath', 'supportServices'],
      searchTerms: `
        inquest, coroner, coroners court, coronial, medical examiner, procurator fiscal,
        post mortem, postmortem, autopsy, autopsy report, toxicology, waiting for results,
        police, cops, gardai, guards, police took his phone, police questioned me, statement,
        investigation, inquiry, hearing, verdict, court, trial, give evidence, reporters, press,
        media, interim death certificate`,
    }),
  }),
  defineReading({
    id: 'ownLifeAfterSuicide',
    title: 'Looking after your own life',
    summary: 'After a suicide, someone needs to ask about you.',
    audioAsset: 'reading_own_life_after_suicide',
    scene: { artwork: 'WateredSeedlings', tint: 'peach' },
    topicIds: ['circumstances'],
    suitableMonths: ANY_MONTH,
    circumstanceIds: ['suicide'],
    contentWarning:
      'This is about suicide, and asks about your own thoughts of it. It gives no details of how anyone died. You can skip it, or stop at any point.',
    loadDetails: () => ({
      body: `This one is about you.

People whose partner died by suicide are more likely to have thoughts of it themselves. Many never do. If you have, nothing is fixed or fated. You are in more pain than one person can carry, and you need others to take some.

So here is a plain question. Have you been thinking about ending your life?

If the answer is yes, or you are not sure, tell someone today. You may want to spare your family, after what they have been through. Then tell a doctor or a crisis line first. These thoughts can ease, and help makes a difference.

If the answer is no, make the most of this steadier day. Write a safety plan. Ask someone to take away anything at home that worries you. Tell your doctor how {partner} died. And choose one friend who will ask you that same question now and then, and wait for the real answer.

If you ever feel that you might act, call your emergency number. For anything short of that, at any hour, tap Help now.`,
      message: {
        label: 'Words for a friend',
        text: `I have something to ask of you. People who lose a partner to suicide can be at risk themselves. Now and then, would you ask me straight out if I am having thoughts of suicide? If I ever say yes, please stay with me and help me call a crisis line or a doctor.`,
      },
      nextIds: ['helpNow', 'safetyPlan', 'askingADoctor'],
      sources: [SOURCES.cdcSuicide, SOURCES.sprcRisk],
      searchTerms: `
        scared i will do the same, do what he did, follow him, suicidal since his suicide,
        he killed himself and i want to die too, understand why he did it, am i at risk,
        keep myself safe, surviving his suicide, coping after suicide`,
    }),
  }),
];
