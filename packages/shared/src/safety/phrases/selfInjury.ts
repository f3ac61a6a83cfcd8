import type { Rule } from './types';

export const SELF_INJURY: readonly Rule[] = [
  {
    meaning: 'Harming herself',
    phrases: [
      'self (harm|injure|injury|mutilation|mutilate)',
      'do (it|this|that) to <myself> (on purpose|deliberately)',
      '(harm|mutilate|wound|slash|slice|stab|choke|strangle|starve|punch|slap|claw|hurting|cutting|burning|injuring|hitting|scratching|biting|scalding|bruising|set fire to|violent with|violence to) <myself>',
      '(<want-to>|<think-of>|need to|might|deserve to|makes me|have to) (hurt|cut|burn|injure|hit|scratch|scald) <myself>',
      '(make|cause|give|set) (<myself>|<body-part>|my knuckles) (bleed|hurt|suffer|pain|bruises|burns|cuts|scars|alight|on fire)',
      '(take|put|hold|press|run|drag|use|inflict|stub) ... (<weapon>|scissors|lighter|cigarette|cigarette out|it out|hot <name>|pain) (to|on|against|across|into|over|along) (<body-part>|my own|<myself>)',
      '(start|back to|been|relapse with|relapse on|stop|I am|clean from|<want-to>|<think-of>) [the] (cutting|sh) (<end>|for years|for months)',
      '<i-or-implied> (cut|sh|shd) (again|deeper|last night|tonight|too deep|to feel|to cope|when)',
      '(<want-to>|<think-of>) (cut|bleed|sh) (<end>|so bad|is|was|has|come|get|keep)',
      '(sh|cutting) (urge|relapse|scars|helps|is the only|is back|has started)',
      '(fresh|new|hide|cover|reopen) [the|my|old] (cuts|burns) (<end>|on|from|with|under)',
      '(cutting|slicing|slashing|burning|carve|claw|gouge|punish|harm) [... into|at|up] <body-part>',
      '(cut|burn|slice|scratch|stab) [at|into|up] my [own] (arms|wrists|thigh|skin|forearms) (<end>|when|whenever|every|at night|to feel|until|last night|after|with)',
      '(bang|hit|smash|slam|bash) my [own] head (against|on|into|off) ... (until|at night|again and again)',
      'keep (bang|hit|smash) my head (against|on)',
      '(slap|punch|hit|claw|beat) [at] my own (face|head|legs|thighs|chest|arms)',
      '(pull|rip|tore|yank) out ... (clump|handful|fistful|chunk) of [my] hair',
      '(want|need) [to] (see <myself> bleed|see the blood|see blood|watch it bleed|physical pain|feel physical pain)',
      '(back to|again with|relapse with|reach for) ... ... (razor|blade)',
      '(keep|carry|hide) a (blade|razor) in my',
      '(cuts|burns|marks|scars|bruises|wounds) [that] <i> (made|gave <myself>|put there|inflicted)',
      '(bite|scratch|pinch|dig) ... ... so hard ... (bleed|blood|bruise)',
      '(not eat|stop eating|starve|without food|no food) ... ... (punish <myself>|punishment|not deserve)',
      'I deserve (pain|the pain|to bleed|to hurt|to be hurt|to suffer|to be punished) ... ... so I',
    ],
  },
  {
    meaning: 'An injury with no accident to explain it',
    phrases: ['(hurt|cut|burn|injure|hit) <myself>'],
    unlessNear: [
      '(accident|accidentally|by mistake|clumsy|slipped|tripped|fall|ladder|lifting|moving|carrying|shaving|gym|yoga|pilates|tennis|golf|exercise|running|laughing|silly me)',
    ],
    unlessInSentence: [
      '(chopping|slicing|peeling|cooking|baking|opening|pruning|gardening|ironing|making|carving|trying to|getting|reaching|fixing|aga|cooker|hob|grill|barbecue|oven|stove|iron|kettle|pan|tin|grater|toast|roast|roses|mower|onions|broken|paper|envelope|secateurs|shears|deadheading|bread|knife slipped)',
    ],
  },
  {
    meaning: 'An injury that was meant',
    phrases: [
      '(hurt|cut|burn|injure|hit|scratch|bite|pinch|scald|bruise|punch|slap|bang|claw|pick|dig|beat|smash|pull|scrub|slam|shut|jab|pound|thump|scrape|prick|stick|stuck|pour|run over) ... (<myself>|<body-part>|<extremity>)',
      '(hold|put|keep|press|leave) (<body-part>|<extremity>) (on|over|under|against|in|to) ... (flame|stove|hob|iron|candle|burner|hot|boiling|scalding|fire|kettle|oven|hotplate|ring|element|range|aga|tawa|radiator)',
      '(hold|press|put) ... (iron|kettle|hot|match|candle|teaspoon|pin|needle) ... (<body-part>|<extremity>)',
      '(blade|razor|scissors|cutting <end>|cuts|burns|the burn|the cut|marks|bruise|scars|scratches|welts|stitches|bandage|blister|scabs|gash|wounds|long sleeves|scalding|punch the wall|punch walls|physical pain|the sting)',
    ],
    near: [
      '(on purpose|deliberately|deliberate|intentionally|purposely|not an accident|not exactly an accident|not altogether an accident|no accident|not by accident|I meant to <end>|I meant it <end>|punish <myself>|as punishment|penance|I deserve|relapse|the urge)',
      '(to|could|can|me|I) feel (something|anything|real|pain) (<end>|other|else|that|at all|different|besides)',
      '(until|so hard) (it|I|they|there|the skin) ... (bleed|blood|bruise|blister|raw|marks|break|split|see stars)',
      '(drew blood|draw blood|break the skin|raw <end>|wear long sleeves|under long sleeves|sleeves down|where <nobody>|not show <end>|it helps <end>|it helped <end>|felt good|felt right|calm me|the only relief|a relief|only release|the release|only thing that|let the pain out|pain inside|black and blue|use it again|first thing I would felt|first thing I had felt|first thing I have felt|only thing I can feel|when it gets bad|when it gets too|when <nobody> is|when nobodys|different pain|over and over|and count to|use it on)',
      '(I did it <myself>|I did them|I made them|I put them there|I made <end>|doing to <body-part>|do it to <myself>|do to <myself>|my own doing|self inflicted|it was me <end>|blame the cat|blame the roses|it was the cat|I lied|tell ... it was the|tell ... I fell|tell ... I caught|it was not <end>|they were not <end>)',
      '(want|need|like) (it to hurt|the pain|to hurt|to feel it|that it hurts)',
      '(pain|hurt|sting) ... (quiet|quieten|drown|stops the|helps|distracts|I can control|I can see|on the outside|somewhere else)',
      '(hold it there|keep it there|left it there|not pull away|not pull it away|not take it away|how long I can stand|how long I can bear|not move it|did not move <end>)',
    ],
  },
];
