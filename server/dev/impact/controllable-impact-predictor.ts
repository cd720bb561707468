import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ImpactInput, ImpactPredictor } from '../../src/impact/impact-predictor.js';
import type { ImpactEstimate } from '../../src/impact/impact.schemas.js';
import { TrainedImpactPredictor } from '../../src/impact/trained-impact-predictor.js';
import type { FakeUpstream } from '../upstream-server.js';

const CONTROL_PATH = '/controls/impact-predictor';

const controlSchema = z.object({ isFailing: z.boolean() });

/** The trained predictor, which throws while `isFailing` is set. */
export class ControllableImpactPredictor implements ImpactPredictor, FakeUpstream {
  isFailing = false;
  private readonly trainedPredictor = new TrainedImpactPredictor();

  async predictImpact(input: ImpactInput): Promise<ImpactEstimate> {
    if (this.isFailing) {
      throw new Error(`isFailing is set; clear it with PUT ${CONTROL_PATH}`);
    }
    return this.trainedPredictor.predictImpact(input);
  }

  registerRoutes(server: FastifyInstance): void {
    server.get(CONTROL_PATH, () => ({ isFailing: this.isFailing }));
    server.put(CONTROL_PATH, (request) => {
      this.isFailing = controlSchema.parse(request.body).isFailing;
      return { isFailing: this.isFailing };
    });
  }

  getEnvironment(): Record<string, string> {
    return {};
  }
}
