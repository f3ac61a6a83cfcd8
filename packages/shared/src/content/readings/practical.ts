import { ANY_MONTH, defineReading } from '../declarations';

export const PRACTICAL_READINGS = [
  defineReading({
    id: 'firstWeeks',
    title: 'The first weeks',
    summary: 'What needs doing, and what can wait.',
    audioAsset: 'reading_first_weeks',
    scene: { artwork: 'FlowersAndCards', tint: 'violet' },
    topicIds: ['earlyDays'],
    suitableMonths: { from: 0, until: 2 },
    loadDetails: () => ({
      body: `There may be flowers in every jug, and {partner}'s shoes still by the door. People keep asking you to decide things. None of it seems real.

Shock makes it hard to hold a thought. Keep one notebook for who called and what they said. Let someone else pass on the news.

A few things can't wait long, like the funeral and the first forms. Ask what has to be done this week, and take someone with you.

The clothes can wait. So can the ring, and the pillow you don't want to wash. If there are voice messages you want to keep, get help to save them before a phone is cut off.

Give the small jobs to people who offer. They can fetch milk, walk the dog, or take leftover medicines back to a pharmacy.

Grief is a strain on the body, most of all now. Call your emergency number for chest pain, fainting or a real struggle to breathe. Do the same for a drooping face, sudden weakness or slurred speech.

Beyond that, eat a little and rest when you can. Getting to the evening is a full day's work.`,
      nextIds: ['thingsToSortOut', 'paperworkAndScams', 'helpFromOthers', 'fiveSenses'],
      searchTerms: `
        he just died, died yesterday, died today, died last week, few days ago, two weeks ago,
        just lost my husband, newly widowed, recently bereaved, new widow, what do i do now,
        what to do first, where do i start, who to notify, checklist, funeral,
        arranging the funeral, after the funeral, undertaker, funeral home, register the death,
        visitors, in shock, early days, leftover medicines, what happens next,
        dont know what to do, last month, wake, eulogy, sympathy cards, thank you notes,
        tell people he died, what now, who do i need to tell, casseroles`,
    }),
  }),
  defineReading({
    id: 'sleepAndEating',
    title: 'Sleep and eating',
    summary: 'For when the bed is too wide and the table too quiet.',
    audioAsset: 'reading_sleep_and_eating',
    scene: { artwork: 'BreakfastTray', tint: 'peach' },
    topicIds: ['sleepAndHealth', 'earlyDays'],
    suitableMonths: ANY_MONTH,
    loadDetails: () => ({
      body: `The bed and the table may be where you miss {partner} most. No wonder it is hard to sleep and eat.

You can change things. Some widows lay a pillow down the empty side of the bed. Some swap sides, or sleep in another room for a while. A low voice on the radio can take the edge off the quiet.

If you have been awake a long time, try a chair and a dim lamp until you feel sleepy. Get up at about the same time each day, and find some daylight. Alcohol may make you drowsy, but it tends to wake you in the small hours.

Food may taste of nothing. It can help to eat by the clock, a little at a time. Buy easy things, like eggs, soup and bananas. If you still cook for two, the second plate can be lunch.

You don't have to sit at the table. A tray is fine. So is eating with a friend on the phone.

If your clothes are getting loose, or the bad nights go on, please tell a doctor. Ask before you take anything for sleep.`,
      nextIds: ['nights', 'awakeAtNight', 'askingADoctor'],
      searchTerms: `
        cant sleep, not sleeping, insomnia, sleeping too much, empty bed, his side of the bed,
        sleeping alone, cant sleep in our bed, sleeping on the sofa, couch, sleeping pills,
        cant eat, not eating, no appetite, not hungry, off my food, forget to eat, losing weight,
        weight gain, comfort eating, overeating, cooking for one, cant be bothered to cook,
        eating alone, meals, dinner, living on toast, food, food tastes of nothing, junk food,
        skipping meals, bed is too big, dread going to bed, dread bedtime, sleep all day,
        barely sleeping, only sleep a few hours, shopping for one, lost a stone, lost pounds,
        kilos, clothes are loose, sleep, eating, appetite`,
    }),
  }),
  defineReading({
    id: 'paperworkAndScams',
    title: 'Paperwork and scams',
    summary: 'One envelope at a time, and no one gets to rush you.',
    audioAsset: 'reading_paperwork_and_scams',
    scene: { artwork: 'FilesAndGlasses', tint: 'sky' },
    topicIds: ['moneyHomeAndWork', 'earlyDays'],
    suitableMonths: { from: 0, until: 18 },
    loadDetails: () => ({
      body: `Letters keep coming for {partner}. You wait on hold, then have to tell one more stranger about the death. A box on a form asks if you are single.

It is fine to do this in small doses. Keep all the papers in one place. Open them with a friend, and pick out any with a due date. One call may be enough for a day.

Ask if the firm has a team that deals with deaths. Write down who you spoke to and what they said.

Some thieves look through death notices. They may claim that {partner} owed money, or say they are from your bank. Some act like a new friend online, and then ask for a loan.

Be wary of anyone who wants you to hurry or keep a secret. Never give a caller your passwords or codes. Hang up, then ring a number you already trust.

If you have been tricked, tell your bank right away. It happens to sharp people too.

Before you sign something or pay a debt, you can ask a trained adviser. Ask soon if your home is at risk. There may be free help near you.`,
      nextIds: ['thingsToSortOut', 'paperwork', 'partnersJob', 'helpFromOthers'],
      searchTerms: `
        bank, bank account, joint account, account frozen, close his accounts, credit card,
        his debts, loan, pension, widows pension, benefits, survivor benefits,
        bereavement payment, social security, centrelink, superannuation, cpp, winz, kiwisaver,
        sassa, dwp, provident fund, life insurance, claim, probate, estate, executor, the will,
        solicitor, lawyer, death certificate, tax, forms, bills, utilities, cancel his phone,
        money, financial advice, scam, scammed, scammer, fraud, conned, suspicious call,
        man online asking for money, says he owed money, debt collectors, creditors,
        someone rang, cold caller, his post keeps coming, mail in his name,
        change the name on bills, transfer the car, subscriptions, passwords, online accounts,
        entitled to, allowance, grant, gratuity, nominee, legal heir certificate, succession,
        irs, hmrc, ato, cra, medicare, super, 401k, funeral costs, pay for the funeral`,
    }),
  }),
  defineReading({
    id: 'talkingWithChildren',
    title: 'Talking with children',
    summary: 'Plain, true words for any child in your life.',
    audioAsset: 'reading_talking_with_children',
    scene: { artwork: 'BootsInHall', tint: 'amber' },
    topicIds: ['familyAndFriends', 'circumstances'],
    suitableMonths: ANY_MONTH,
    circumstanceIds: ['children'],
    loadDetails: () => ({
      body: `If there are children in your life, you may dread their questions. You don't need a speech. A few true words will do.

Say "died", even though it is hard. A young child who hears "lost" may want to go and look. One who hears "asleep" may fear bedtime. You could say, "When someone dies, their body stops working. They can't come back."

Children often have worries they don't say out loud. Did I cause it? Will you die too? Tell them that nothing they did or thought made it happen. Tell them who will look after them, and who will be at the school gate.

They may sob, then ask for a snack. They may ask the same thing for weeks. It is fine to say, "I don't know."

They can see you cry. You might say, "I am sad today. It is not your job to fix it."

A teenager may talk best in the car, or to someone else. Grown children have their own grief, and it may not look like yours.

Let the school know. If a child stays withdrawn, see a doctor. If they talk of wanting to die, get help that day.`,
      nextIds: ['parentingAlone', 'helpFromOthers'],
      searchTerms: `
        how do i tell the kids, what to say to my children, tell my son his dad died,
        tell my daughter, explain death to a child, kids keep asking questions,
        help my kids grieve, grieving child, kids miss their dad, crying in front of the kids,
        grandchildren, grandkids, grandson, granddaughter, grandad, grandpa,
        should children go to the funeral, school, 6 year old, worried about my kids,
        kids arent coping, child scared i will die, son keeps crying, daughter misses her dad,
        support my children, children`,
    }),
  }),
  defineReading({
    id: 'loneliness',
    title: 'The lonely hours',
    summary: 'When there is no one to tell the small things to.',
    audioAsset: 'reading_loneliness',
    scene: { artwork: 'TwoCottages', tint: 'violet' },
    topicIds: ['beingAlone'],
    suitableMonths: { from: 1, until: Infinity },
    loadDetails: () => ({
      body: `It looks like rain. The people next door have a new car. You would never ring a friend to say these things. You would just have said them to {partner}.

So you can be lonely in a full room. It may get worse after the cards stop coming, or when you are the odd one at a table of couples.

No one friend can fill that gap. But different people can each take a small part of the day. One might be good for a walk. Another might swap a text with you each night.

Think about which hour is the worst. If it is Sunday afternoon, try putting one thing there, the same each week. Then you don't have to find the nerve to ask each time.

Light company counts too. It could be the library, or a shop where they know your face. In a group for widows, you may find there is less to explain.

Some days you will want to say no. You can add, "Please ask me again."

And when you do go out, you could leave a lamp on to come home to.`,
      nextIds: ['emptyHouse', 'sharingNews', 'helpFromOthers'],
      searchTerms: `
        lonely, loneliness, so lonely, lonesome, feel so alone, all alone, isolated,
        no one to talk to, nobody calls, nobody visits, no one cares, no friends,
        havent spoken to anyone in days, weekends are the worst, sundays, long evenings, bored,
        fill the days, make new friends, meet people, meet other widows, support group,
        bereavement group, company, companionship, dont want to go out, nobody rings,
        phone never rings, dont want to see anyone, avoiding people, hermit, alone,
        alone all the time, i have nobody, isolation, saturday night`,
    }),
  }),
  defineReading({
    id: 'helpFromOthers',
    title: 'How others can help',
    summary: 'What to ask for, and words to show a friend.',
    audioAsset: 'reading_help_from_others',
    scene: { artwork: 'BasketAtDoor', tint: 'peach' },
    topicIds: ['familyAndFriends', 'earlyDays'],
    suitableMonths: { from: 0, until: 12 },
    loadDetails: () => ({
      body: `People ask what you need, and your mind goes blank. The one thing you want is the one thing no one can bring.

So keep a list where you will see it. Add jobs as you meet them, like the high light bulb or the form you can't face. When someone offers, let them pick one.

You can turn help down, too. No one gets to clear out {partner}'s things unless you say so.

Friends are good at different things. One can sit with you while you cry. Another would run a mile from that, but will gladly spend a morning on hold to the bank. Ask each for what they have.

Some will stay away. Most often they are scared of saying the wrong thing, and then ashamed of having left it so long. A line from you can bring them back.

It is unfair that you have to teach people, on top of everything else. So the words are on this page, ready to show or send.`,
      message: {
        label: 'Words for a friend',
        text: `Please don't stay away because you don't know what to say. I don't know either. You don't need to find a bright side.

Ask if I want to talk about {partner}. You won't be reminding me. I have not forgotten. If I cry, you did nothing wrong.

Offer one clear thing, on one clear day. Bring food in a dish you don't need back. If I don't reply, please try again.

And put a note in your diary for six months from now, and for next year. I may need you even more by then.`,
      },
      nextIds: ['hurtfulRemarks', 'loneliness'],
      searchTerms: `
        how to ask for help, hate asking for help, accept help, let me know if you need anything,
        people keep offering, tell friends what i need, friends dont know what to say,
        explain to my family how i feel, nobody mentions him, no one says his name,
        dont want to bother people, being a nuisance, need support, message for a friend,
        neighbours, too many visitors, want to be left alone, pretending im fine,
        family dont help, no support, want to talk about him, people avoid talking about him`,
    }),
  }),
];
