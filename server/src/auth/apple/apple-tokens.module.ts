import { Module } from '@nestjs/common';
import { AppleTokensRepository } from './apple-tokens.repository.js';
import { AppleTokensService } from './apple-tokens.service.js';

@Module({
  providers: [AppleTokensService, AppleTokensRepository],
  exports: [AppleTokensService],
})
export class AppleTokensModule {}
