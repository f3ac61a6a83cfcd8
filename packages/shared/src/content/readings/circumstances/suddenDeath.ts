import { ANY_MONTH, defineReading } from '../../declarations';
import { SOURCES } from '../sources';

export const SUDDEN_DEATH_READINGS = [
  defineReading({
    id: 'noGoodbye',
    title: 'No chance to say goodbye',
    summary: 'When it was an ordinary day.',
    audioAsset: 'reading_no_goodbye',
    scene: { artwork: 'TwoCups', tint: 'sky' },
    topicIds: ['circumstances'],
    suitableMonths: ANY_MONTH,
    circumstanceIds: ['suddenDeath', 'suicide'],
    loadDetails: () => ({
      body: `There was washing in the machine. There were tickets for next month. The last thing you said was about the shopping, or you were cross, or you can't remember, because there was no reason to.

A sudden death gives the mind no warning. For a long time, part of you stays in the hour before you knew. You keep counting back to this time last week, or this time last year.

Shock can leave you jumpy and sleepless. If that lasts beyond a month, or the day keeps replaying, a doctor can help.

Last words get far too much credit. You did not know that they were last. The two of you had one long talk, which began on the day you met, and it was cut off in the middle. All the rest of it was still said.

If you want a goodbye, you can make one, however long it has been. Go somewhere that belonged to you both. Say what you would have said if you had been given ten minutes. It need not have the word goodbye in it.`,
      nextIds: ['unsaidLetter', 'imagesOfDeath', 'askingWhy'],
      sources: [SOURCES.nidirectTrauma],
      searchTerms: `
        never got to say goodbye, didnt say goodbye, no goodbye, died suddenly, sudden death,
        so sudden, unexpected, unexpectedly, no warning, out of the blue,
        he was fine that morning, dropped dead, collapsed, died of a heart attack,
        cardiac arrest, aneurysm, he had a stroke, died in his sleep, accident, car crash,
        killed, drowned, murdered, too young, last words, we had a fight,
        argument before he died, never told him i loved him, never came home,
        went to work and never came back, gone in minutes, happened so fast, so quickly,
        no time to prepare, motorbike, road accident, knock on the door`,
    }),
  }),
  defineReading({
    id: 'whenPeopleJudge',
    title: 'Drink, drugs and being judged',
    summary: 'When the way it happened costs you sympathy.',
    audioAsset: 'reading_when_people_judge',
    scene: { artwork: 'RoseAmongThorns', tint: 'violet' },
    topicIds: ['circumstances'],
    suitableMonths: ANY_MONTH,
    circumstanceIds: ['suddenDeath'],
    contentWarning:
      'This is about a death from drink or drugs. It gives no details. You can skip it, or stop at any point.',
    loadDetails: () => ({
      body: `You can see the moment it happens. They hear that it was drink, or drugs, or a risk that {partner} took. Their face changes, and the sympathy goes down a size.

Your loss is the size it was. You knew a whole person, who had a way of dancing and firm views on how to cook rice.

Perhaps you also knew years of hoping, covering up and listening for the door. Then love, rage and relief can come all knotted together. You wonder if you were too soft, or too hard. People who did just the opposite lie awake with the same question.

The cause of death is not public property. It is enough to say that it was sudden, or that there had been a long struggle. If someone is cruel, try this. "You are talking about someone I shared my life with." Then let the silence be their problem.

There are groups for people bereaved by drink or drugs. You can tell the good parts and the bad there, in one sitting. A doctor or a grief helpline can look for one. If you are worried about what you take yourself, tell them that too.`,
      nextIds: ['hurtfulRemarks', 'relief', 'supportServices'],
      searchTerms: `
        he died of an overdose, he overdosed, accidental overdose, drugs, drug death, fentanyl,
        heroin, opioids, cocaine, meth, he was an addict, addiction, he was an alcoholic,
        his drinking, drank himself to death, died from alcohol, alcoholism, liver failure,
        cirrhosis, people judge, judged, judgement, say it was his own fault,
        brought it on himself, ashamed of how he died, stigma, no sympathy, did i enable him,
        he drank, his drug use, junkie, pills killed him, od, overdose`,
    }),
  }),
];
