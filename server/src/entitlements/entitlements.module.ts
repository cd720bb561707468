import { Module } from '@nestjs/common';
import { EntitlementsRepository } from './entitlements.repository.js';
import { EntitlementsService } from './entitlements.service.js';
import { ReceiptVerifier } from './receipt-verifier.js';

@Module({
  providers: [EntitlementsService, EntitlementsRepository, ReceiptVerifier],
  exports: [EntitlementsService],
})
export class EntitlementsModule {}
