export { useSkipPlaceText } from './model/use-skip-place-text';
export { AddSkipPlaceButton } from './ui/add-skip-place-button';
export { SkipPlaceRow } from './ui/skip-place-row';
