const NAMES_WITH_ARTICLE = ['Netherlands', 'United States'];

/** For the middle of a sentence: "the Netherlands", "Brazil". */
export function addArticle(teamName: string): string {
  return NAMES_WITH_ARTICLE.includes(teamName) ? `the ${teamName}` : teamName;
}

/** For the start of a sentence: "The Netherlands", "Brazil". */
export function addLeadingArticle(teamName: string): string {
  return addArticle(teamName).replace(/^the /, 'The ');
}

/** For the start of a sentence: "The Netherlands’", "Brazil’s". */
export function formatPossessive(teamName: string): string {
  return `${addLeadingArticle(teamName)}${teamName.endsWith('s') ? '’' : '’s'}`;
}
