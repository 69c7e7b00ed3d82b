import { journeySchema } from '@/lib/api/schemas/journey';
import type { Journey, Team } from '@/lib/api/types';
import { getLatestVersion, type Resource } from '@/lib/sync/Resource';

export function createJourneyResource(teamId: number): Resource<Journey> {
  return {
    key: `teams/${teamId}/journey`,
    schema: journeySchema,
    sendRequest: (client, signal) =>
      client.GET('/api/v1/teams/{id}/journey', { params: { path: { id: teamId } }, signal }),
    merge: (previous, next) => (next.version < previous.version ? previous : next),
    isOutdated: ({ value }, received) => value.version < getLatestVersion(received),
    // A goal in any match can change the team's outlook or a projected opponent.
    canReveal: () => true,
  };
}

/** The journey and the snapshot are separate responses. On elimination, the snapshot decides. */
export function isJourneyConsistent(journey: Journey, team: Team): boolean {
  return journey.stages.some(({ state }) => state === 'ELIMINATED') === team.eliminated;
}
