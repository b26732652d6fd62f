export * from './index.domain';
export { SuggestionOffer } from './ui/suggestion-offer';
export { useSuggestions } from './ui/use-suggestions';
