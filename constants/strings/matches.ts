export const matchesStrings = {
  filters: { MY_TEAM: 'My team', LIVE: 'Live', ALL: 'All' },
  nothingLiveTitle: 'Nothing is live right now',
  nextKickoff: (dayAndTime: string) => `Next kick-off: ${dayAndTime}`,
  tournamentOver: 'Every match has been played.',
  showAll: 'See all matches',
  redCards: (teamName: string, count: number) =>
    `${teamName} ${count} red ${count === 1 ? 'card' : 'cards'}`,
};
