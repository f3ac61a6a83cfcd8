import { ANY_MONTH, defineReading } from '../../declarations';
import { SOURCES } from '../sources';

export const CHILDREN_READINGS = [
  defineReading({
    id: 'veryYoungChildren',
    title: 'Babies and very young children',
    summary: 'When they keep asking, and may not remember.',
    audioAsset: 'reading_very_young_children',
    scene: { artwork: 'SeedlingOnSill', tint: 'rose' },
    topicIds: ['circumstances', 'familyAndFriends'],
    suitableMonths: ANY_MONTH,
    isOnRequestOnly: true,
    circumstanceIds: ['children'],
    loadDetails: () => ({
      body: `You explain it as well as you can. Your child nods, and asks if that means {partner} will be back for bath time.

Under about five, children don't grasp that death lasts. They find out by asking, again and again. Give the same short answer each time. "When someone dies, their body stops working. They can't come back. I am here, and I will look after you."

Their grief comes out sideways. They cling, wake at night, or wet the bed. They hold a funeral for a teddy, and then want a biscuit. A baby knows only that some arms are missing, and needs more of yours. If a child stops eating or playing, or you are worried, ask a doctor or nurse.

What helps is dull. Keep to the same cup, the same song, the same order at bedtime. When you go out, say when you will be back, in words they know, like "after your nap".

It hurts to think that they won't remember. Start a box, with pictures, a sweater and other people's stories. They will grow into it.`,
      message: {
        label: 'Words for a nursery or carer',
        text: `I need to let you know that {partner} has died. At home we say "died", and that the body stopped working and cannot come back. Please use the same words, and not "asleep" or "lost". My child may cling, ask the same questions or play it out. Please keep the day as usual, say who is coming at home time, and tell me what you notice.`,
      },
      nextIds: ['talkingWithChildren', 'parentingAlone', 'smallMemory'],
      sources: [SOURCES.nhsChildren, SOURCES.nhsChildReactions],
      searchTerms: `
        toddler, baby, infant, newborn, pregnant, preschooler, little one, small children,
        young kids, 2 year old, keeps asking for daddy, where is daddy,
        when is daddy coming home, asks for papa, doesnt understand, too young to remember,
        wont remember her dad, never know his father, clingy, tantrums, wetting the bed, nursery,
        daycare, creche, kindergarten, kindy`,
    }),
  }),
  defineReading({
    id: 'teenagers',
    title: 'Grieving teenagers',
    summary: 'What goes on behind the shut door.',
    audioAsset: 'reading_teenagers',
    scene: { artwork: 'StakedSapling', tint: 'sky' },
    topicIds: ['circumstances', 'familyAndFriends'],
    suitableMonths: ANY_MONTH,
    isOnRequestOnly: true,
    circumstanceIds: ['children'],
    loadDetails: () => ({
      body: `You ask how they are. They say that they are fine. The door shuts.

A teenager knows what death means, and has just been made different from everyone at school. Many hide their grief to fit in. Many hide it to protect you. They can care very much and still go out with friends the day after the funeral. If they are foul to you, it is often because you are the safe one.

Talk side by side, while walking or cooking. Send a text from the next room. Mention {partner} in passing, and leave it there. If they start talking at midnight, that is your chance, so take it.

Keep the rules you had. They are proof that something is still standing. If anyone tells your child to be the head of the house now, say that the post is filled.

Help them find one other adult to talk to, and try not to mind.

See a doctor about drink, drugs, missed school, or weeks of shutting everyone out. If you fear self-harm or suicide, ask them plainly. Asking does not put the idea there. Then get help that day.`,
      message: {
        label: 'Words for the school',
        text: `I need to let you know that {partner} has died. Please tell my child's teachers, and ask my child before anything is said in class. It would help to have one named adult, a quiet way to leave a lesson, and some slack with deadlines and exams. Please warn us before lessons that touch on death, and ring me if you notice a change, even months from now.`,
      },
      nextIds: ['parentingAlone', 'talkingWithChildren', 'supportServices'],
      sources: [SOURCES.nhsChildren, SOURCES.nhsChildReactions, SOURCES.beyondBlueAsking],
      searchTerms: `
        teenager, teen, teenage son, teenage daughter, adolescent, 12 year old, son wont talk,
        daughter wont talk about her dad, shuts me out, stays in his room, acting out, angry son,
        moody, withdrawn, refusing school, skipping school, grades, exams, high school, college,
        letter to the school, tell the teacher, worried about my son, daughter is self harming`,
    }),
  }),
  defineReading({
    id: 'grownChildren',
    title: 'Grown children and stepchildren',
    summary: 'The same person, and a different loss.',
    audioAsset: 'reading_grown_children',
    scene: { artwork: 'RootedLinden', tint: 'amber' },
    topicIds: ['circumstances', 'familyAndFriends'],
    suitableMonths: { from: 1, until: Infinity },
    isOnRequestOnly: true,
    circumstanceIds: ['children'],
    loadDetails: () => ({
      body: `You are all missing the same person, and no two of you have had the same loss. They go back to their own busy homes. You stay in this one.

Grown children can turn into managers. They have just learned that a parent can die, and now they have views on your stairs. Others go quiet, or mind very much when you move a chair. Often each side is putting on a brave face for the other.

Try saying it straight. "I need your company more than your advice. And you can tell me when you are sad. I won't break."

With stepchildren, the person who joined you together is gone, and nobody knows the rules. If you want to stay in touch, say so first. They may be waiting to see if they are still wanted. Some ties will loosen all the same, and that is another grief.

Where there is a will or a home at stake, get advice before you promise anything. With smaller things, ask what it means to them before you answer. A quarrel over a watch is seldom about the watch.`,
      nextIds: ['belongings', 'helpFromOthers', 'hurtfulRemarks'],
      searchTerms: `
        adult children, grown up kids, adult son, adult daughter, my daughter is taking over,
        son tells me what to do, bossy, treat me like a child, kids dont visit,
        children never call, kids have their own lives, children live abroad,
        dont want to burden my children, stepchildren, stepkids, step children, stepson,
        stepdaughter, stepmother, his children, his kids from his first marriage, his ex,
        second wife, blended family, family falling out, family arguments, estranged`,
    }),
  }),
];
