export { HeroCard } from './HeroCard';
export { LinkCard } from './LinkCard';
export { OfferCard } from './OfferCard';
