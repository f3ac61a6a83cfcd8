/** Pages that medical statements were checked against. docs/content.md gives the method. */
export const SOURCES = {
  afterASuicide:
    'afterasuicide.nz/letting-others-know-panui-korero/telling-children-and-young-people',
  berkshireDepression: 'www.berkshirehealthcare.nhs.uk/conditions/depression',
  beyondBlueAsking:
    'healthyfamilies.beyondblue.org.au/age-13/mental-health-conditions-in-young-people/suicide/how-you-can-help',
  cdcSuicide: 'vetoviolence.cdc.gov/risk-factors-suicide',
  healthifyMedicines: 'healthify.nz/medicines-that-affect-mood',
  hscFalls:
    'southerntrust.hscni.net/health-wellbeing/health-improvement/home-accident-prevention/falls-prevention/southern-trusts-falls-directory/reducing-your-risk-of-falling/',
  nciGrief: 'cancer.gov/node/2146/syndication',
  nhsAlcoholAdvice: 'leaflets.ekhuft.nhs.uk/alcohol-brief-advice-and-information/html',
  nhsAlcoholDependence: 'www.gatesheadhealth.nhs.uk/resources/alcohol-dependence',
  nhsAlcoholMood:
    'www.nhsggc.org.uk/your-health/health-services/alcohol-brief-intervention/risks-to-health/emotional-risks/',
  nhsAnxiety: 'www.leicspart.nhs.uk/mental-health/resources/conditions/anxiety/',
  nhsBereavementGuide:
    'www.cntw.nhs.uk/home/accessible-information/audio/self-help-guides-audio-transcripts/bereavement-audio-transcript/',
  nhsChildReactions: 'www.nhstayside.scot.nhs.uk/OurServicesA-Z/CAMHS/PROD_348277/index.htm',
  nhsChildren:
    'www.nhsfife.org/services/all-services/child-and-adolescent-mental-health-service-camhs/a-to-z/bereavement/',
  nhsConfusion: '111.wales.nhs.uk/encyclopaedia/c/article/confusion(delirium)/',
  nhsFalls: 'cios.icb.nhs.uk/health/older-people/',
  nhsGrief:
    'www.nhs.uk/mental-health/feelings-symptoms-behaviours/feelings-and-symptoms/grief-bereavement-loss/',
  nhsMemory: 'www.nhs.uk/Conditions/memory-loss/Pages/Introduction.aspx',
  nhsPanic:
    'www.nhsinform.scot/healthy-living/mental-wellbeing/anxiety-and-panic/how-to-deal-with-panic-attacks',
  nhsSleepingPills: 'beta.nhs.uk/medicines/zopiclone',
  nhsStroke:
    'www.nwas.nhs.uk/our-services/managing-clinical-conditions/recognising-a-stroke/recognising-stroke-in-other-people/',
  niaSpouse: 'www.nia.nih.gov/health/publication/mourning-death-spouse',
  nidirectTrauma: 'www.nidirect.gov.uk/conditions/post-traumatic-stress-disorder-ptsd',
  nihHeartAttack: 'nihseniorhealth.gov/heartattack/whatisaheartattack/01.html',
  pmcProlongedGrief: 'pmc.ncbi.nlm.nih.gov/articles/PMC7427562',
  sprcRisk: 'sprc.org/risk-and-protective-factors/',
};
