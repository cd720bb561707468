import { type DynamicModule, Module } from '@nestjs/common';
import type { ImpactPredictor } from './impact-predictor.js';

@Module({})
export class ImpactModule {
  static register(predictor: ImpactPredictor): DynamicModule {
    return {
      module: ImpactModule,
      providers: [{ provide: 'IMPACT_PREDICTOR', useValue: predictor }],
    };
  }
}
