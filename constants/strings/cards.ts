import { addLeadingArticle } from './teamNames';

export const cardStrings = {
  previewTitle: 'Preview',
  share: 'Share image',
  shareFailed: 'Couldn’t share the card. Try again.',
  tagline: 'Independent fan app',
  shirts: 'Shirts',
  photos: 'Photos',
  unavailableTitle: 'Nothing to share yet',
  unavailableMessage: 'Go back and try again when the card is ready.',
  fullTime: 'Full time',
  afterExtraTime: 'After extra time',
  halfTime: 'Half-time',
  penalties: 'Penalties',
  live: (clock: string) => `Live · ${clock}`,
  shootoutTally: (score: string) => `Shoot-out: ${score}`,
  shootoutResult: (winnerName: string, score: string) =>
    `${addLeadingArticle(winnerName)} win ${score} on penalties`,
  asItStands: (subtitle: string) => `${subtitle}, as it stands`,
  predictionTitle: (score: string) => `I got ${score}`,
  missed: (names: string) => `Missed: ${names}`,
};
