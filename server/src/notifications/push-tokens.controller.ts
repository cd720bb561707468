import { Body, Controller, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { CurrentPrincipal, type Principal } from '../auth/access.decorators.js';
import { type PushTokenInput, pushTokenInputSchema } from './push-tokens.schemas.js';
import { PushTokensService } from './push-tokens.service.js';

@Controller('me/push-token')
export class PushTokensController {
  constructor(private readonly pushTokens: PushTokensService) {}

  @Put()
  @HttpCode(HttpStatus.NO_CONTENT)
  registerPushToken(
    @CurrentPrincipal() { sessionId }: Principal,
    @Body({ schema: pushTokenInputSchema }) input: PushTokenInput,
  ): Promise<void> {
    return this.pushTokens.registerToken(sessionId, input);
  }
}
