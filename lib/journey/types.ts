import type { ApiSchemas } from '@/lib/api/types';

export type JourneyStage = ApiSchemas['JourneyStage'];
export type JourneyStep = ApiSchemas['JourneyStep'];
export type Outlook = ApiSchemas['Outlook'];
export type OutlookScenario = ApiSchemas['OutlookScenario'];
export type ProjectedRoute = ApiSchemas['ProjectedRoute'];
