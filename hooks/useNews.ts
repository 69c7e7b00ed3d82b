import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { News, NewsItem } from '@/lib/api/types';
import { createNewsResource } from '@/lib/news/newsResource';

import { type ResourceState, useResource } from './sync/useResource';
import { useFollowedTeam } from './useFollowState';

export interface NewsState extends ResourceState<News> {
  /** The followed nation's stories first. */
  items: NewsItem[];
  isLoading: boolean;
  /** Every feed failed, or the server did and nothing is cached. */
  isUnavailable: boolean;
}

export function useNews(): NewsState {
  const teamId = useFollowedTeam().id;
  const queryClient = useQueryClient();
  const resource = useMemo(() => createNewsResource(teamId), [teamId]);
  const state = useResource(resource);
  const { data, isError } = state;

  // A tab stays mounted, so returning to it would not otherwise request newer stories.
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: [resource.key], stale: true };
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient, resource]),
  );

  return {
    ...state,
    items: data?.items ?? [],
    isLoading: !data && !isError,
    isUnavailable: data ? data.allFeedsFailed : isError,
  };
}
