import { type DynamicModule, Module } from '@nestjs/common';
import type { ImpactPredictor } from './impact-predictor.js';
import { ImpactController } from './impact.controller.js';
import { ImpactRepository } from './impact.repository.js';
import { ImpactService } from './impact.service.js';

@Module({})
export class ImpactModule {
  static register(predictor: ImpactPredictor): DynamicModule {
    return {
      module: ImpactModule,
      controllers: [ImpactController],
      providers: [
        { provide: 'IMPACT_PREDICTOR', useValue: predictor },
        ImpactService,
        ImpactRepository,
      ],
    };
  }
}
