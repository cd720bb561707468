import { Module } from '@nestjs/common';
import { WhalesController } from './whales.controller.js';
import { WhalesRepository } from './whales.repository.js';
import { WhalesService } from './whales.service.js';

@Module({
  controllers: [WhalesController],
  providers: [WhalesService, WhalesRepository],
})
export class WhalesModule {}
