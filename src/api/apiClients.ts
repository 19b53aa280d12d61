import { createAccountClient, type AccountClient } from './accountClient';
import { createAnalysisClient, type AnalysisClient } from './analysisClient';
import { createChallengesClient, type ChallengesClient } from './challengesClient';
import { createCoachClient, type CoachClient } from './coachClient';
import { createHttpClient, type HttpClientOptions } from './httpClient';
import { createMotivationClient, type MotivationClient } from './motivationClient';
import { createSupportClient, type SupportClient } from './supportClient';

/** Every method rejects with an `ApiError`. */
export interface ApiClients {
  account: AccountClient;
  challenges: ChallengesClient;
  analysis: AnalysisClient;
  coach: CoachClient;
  motivation: MotivationClient;
  support: SupportClient;
}

export function createApiClients(options: HttpClientOptions): ApiClients {
  const http = createHttpClient(options);
  return {
    account: createAccountClient(http, options.tokenStorage),
    challenges: createChallengesClient(http),
    analysis: createAnalysisClient(http),
    coach: createCoachClient(http),
    motivation: createMotivationClient(http),
    support: createSupportClient(http),
  };
}
