import { ANY_MONTH, defineReading } from '../../declarations';
import { SOURCES } from '../sources';

export const LONG_ILLNESS_READINGS = [
  defineReading({
    id: 'griefBeforeDeath',
    title: 'Grief that began before the death',
    summary: 'When illness or dementia took a little at a time.',
    audioAsset: 'reading_grief_before_death',
    scene: { artwork: 'AutumnReflection', tint: 'amber' },
    topicIds: ['circumstances'],
    suitableMonths: ANY_MONTH,
    circumstanceIds: ['longIllness'],
    loadDetails: () => ({
      body: `When people ask how long it has been, you give the date of the death. There is another answer, and it is harder to work out.

Was it the day of the scan? Was it when you took over the driving? With dementia, it might be the first time that {partner} looked at you politely.

You lost a little at a time, and no one sends cards for that. It was hard to mourn someone who was in the next room and needed lunch.

So now you may feel less than you expected, because so much was grieved already. Or you thought you were ready, and it has knocked you flat. Seeing it coming is no shield. Even near the end there was a hand to hold, and somewhere to be each day.

Try making a list of the earlier losses, with rough dates. Put down the last trip, and the last real talk. Show it to someone, if you can bear to.

Other people are counting from the funeral. Let one of them see how long you have really been at this.`,
      nextIds: ['relief', 'whenCaringStops', 'memoriesOfIllness'],
      searchTerms: `
        he had dementia, alzheimers, parkinsons, motor neurone, mnd, als, he had cancer,
        brain tumour, long illness, ill for years, sick for a long time, terminal,
        lost him years ago, lost him long before he died, lost him twice, he didnt know me,
        didnt recognise me, anticipatory grief, already grieved, grieving before he died,
        long goodbye, knew it was coming, thought i was prepared`,
    }),
  }),
  defineReading({
    id: 'whenCaringStops',
    title: 'When the caring stops',
    summary: 'Empty hands, after all that there was to do.',
    audioAsset: 'reading_when_caring_stops',
    scene: { artwork: 'BreakfastTray', tint: 'sky' },
    topicIds: ['circumstances'],
    suitableMonths: { from: 0, until: 12 },
    circumstanceIds: ['longIllness'],
    loadDetails: () => ({
      body: `At eight there were tablets. At ten there was the nurse. You knew the doses, the side effects, and which number to ring on a Sunday. You slept with one ear open.

Then, in a single day, {partner} died and you were out of a job. A van came for the bed. The nurses, who had begun to feel like friends, went on to the next house.

People say that now you can rest. But your body has not been told. It still wakes for the night check, and hurries you home from the shops. When it does stand down, you may be more tired than you have ever been.

Don't try to fill the whole day. Take the hour that feels most empty, and give it one small, fixed task. Be slow to take on someone else to look after.

Return the leftover medicines to a pharmacy, or ask a friend to. Then book all the things you put off, for your eyes, your teeth and your own health.

You know just how to care for someone who is worn out. There is one such person left in the house.`,
      nextIds: ['relief', 'achesAndExhaustion', 'values'],
      searchTerms: `
        i was his carer, caregiver, caregiving, caretaker, cared for him for years,
        looked after him, nursed him, full time carer, miss looking after him,
        no one to look after, not needed anymore, no purpose, nothing to do now,
        dont know what to do with myself, empty days, no routine, lost my role, burnout,
        still listening for him, nurses stopped coming, hospital bed, equipment, his medication`,
    }),
  }),
  defineReading({
    id: 'memoriesOfIllness',
    title: 'I only remember the illness',
    summary: 'Finding your way back to the years before.',
    audioAsset: 'reading_memories_of_illness',
    scene: { artwork: 'RibbonedBooks', tint: 'amber' },
    topicIds: ['circumstances'],
    suitableMonths: { from: 1, until: Infinity },
    circumstanceIds: ['longIllness'],
    loadDetails: () => ({
      body: `You had all that time with {partner} well, and what you see is the last few weeks. It seems a cruel swap.

There is a reason for it. You were on high alert then, watching every change, and fear presses hard when it writes. The earlier years have not been wiped. For most people they come back bit by bit, as the end takes up less of the view.

Give them some help. Find one photograph from before, in which {partner} is busy with something and not posing. Put it where you will pass it. Then work outwards from the edges. Who took it? What was the weather doing? What happened next, and what did you have to eat?

When a hard picture comes, there is no need to study it. Tell yourself, "That part is over. It is not happening now." If such pictures keep breaking in, or wreck your sleep, see a doctor. There is therapy for just this.

And ring an old friend. Some of them never saw the illness. The person in their heads is still strong, and still late for everything.`,
      nextIds: ['remembering', 'smallMemory', 'imagesOfDeath', 'fearOfForgetting'],
      sources: [SOURCES.nhsBereavementGuide, SOURCES.nidirectTrauma],
      searchTerms: `
        only remember him sick, only remember him ill, cant remember him well,
        cant remember him healthy, cant remember the good times,
        keep seeing him in the hospital bed, how he looked at the end, so thin, wasting away,
        watched him suffer, his suffering, he was in so much pain, last weeks, last days,
        final days, bad memories, hospital memories, hospice, cancer, palliative`,
    }),
  }),
];
