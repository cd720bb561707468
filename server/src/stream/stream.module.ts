import { Module } from '@nestjs/common';
import { CoinsModule } from '../coins/coins.module.js';
import { StreamGateway } from './stream.gateway.js';
import { TickCache } from './tick-cache.js';

@Module({ imports: [CoinsModule], providers: [StreamGateway, TickCache] })
export class StreamModule {}
