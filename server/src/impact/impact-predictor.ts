export interface ImpactPredictor {
  readonly name: string;
}
