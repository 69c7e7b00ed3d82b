function formatDelay(seconds: number): string {
  return seconds < 60 ? `${seconds} s` : `${seconds / 60} min`;
}

export const liveStrings = {
  liveBar: 'Live bar',
  goal: 'Goal',
  formatDelay,
  holdingBack: (seconds: number) => `Holding back ${formatDelay(seconds)}`,
  showLatest: 'Show latest',
  revealLabel: (seconds: number) => `Spoiler delay of ${formatDelay(seconds)} is on. Show latest`,
  heldTitle: 'Holding back, so nothing is spoiled',
  heldMessage: 'This appears when your spoiler delay has passed.',
};
