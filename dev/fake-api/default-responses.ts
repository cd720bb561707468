import { createAccountResponses } from './fixtures/account';
import { createAlertResponses } from './fixtures/alerts';
import { createIntelligenceResponses } from './fixtures/intelligence';
import { createMarketResponses } from './fixtures/market';
import { createNewsResponses } from './fixtures/news';
import { createPortfolioResponses } from './fixtures/portfolio';
import type { Responses } from './fixtures/responses';
import { createWhaleResponses } from './fixtures/whales';

export function createDefaultResponses(): Responses {
  return {
    ...createAccountResponses(),
    ...createAlertResponses(),
    ...createIntelligenceResponses(),
    ...createMarketResponses(),
    ...createNewsResponses(),
    ...createPortfolioResponses(),
    ...createWhaleResponses(),
  };
}
