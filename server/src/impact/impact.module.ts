import { type DynamicModule, Module } from '@nestjs/common';
import { StoriesModule } from '../stories/stories.module.js';
import { IMPACT_PREDICTOR, type ImpactPredictor } from './impact-predictor.js';
import { ImpactController } from './impact.controller.js';
import { ImpactJobs } from './impact.jobs.js';
import { ImpactRepository } from './impact.repository.js';
import { ImpactService } from './impact.service.js';
import { PredictionInputsRepository } from './prediction-inputs.repository.js';
import { PredictionService } from './prediction.service.js';
import { PredictionsRepository } from './predictions.repository.js';

@Module({})
export class ImpactModule {
  static register(predictor: ImpactPredictor): DynamicModule {
    return {
      module: ImpactModule,
      imports: [StoriesModule],
      controllers: [ImpactController],
      providers: [
        { provide: IMPACT_PREDICTOR, useValue: predictor },
        ImpactService,
        ImpactRepository,
        ImpactJobs,
        PredictionService,
        PredictionInputsRepository,
        PredictionsRepository,
      ],
    };
  }
}
