export const alertsStrings = {
  sectionTitle: 'Alerts',
  typeLabels: {
    KICKOFF: 'Kick-off',
    GOAL: 'Goals',
    CORRECTION: 'Disallowed goals',
  },
} as const;
