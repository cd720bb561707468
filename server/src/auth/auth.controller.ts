import { Body, Controller, Delete, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentPrincipal, type Principal, Public } from './access.decorators.js';
import {
  type AppleSignInInput,
  appleSignInSchema,
  type GoogleSignInInput,
  googleSignInSchema,
  type SignInResult,
  signInResultSchema,
} from './auth.schemas.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('google')
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: signInResultSchema })
  signInWithGoogle(
    @Body({ schema: googleSignInSchema }) input: GoogleSignInInput,
  ): Promise<SignInResult> {
    return this.signIn.signInWithGoogle(input);
  }

  @Post('apple')
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: signInResultSchema })
  signInWithApple(
    @Body({ schema: appleSignInSchema }) input: AppleSignInInput,
  ): Promise<SignInResult> {
    return this.signIn.signInWithApple(input);
  }

  @Delete('session')
  @HttpCode(HttpStatus.NO_CONTENT)
  revokeSession(@CurrentPrincipal() { sessionId }: Principal): Promise<void> {
    return this.sessions.revokeSession(sessionId);
  }
}
