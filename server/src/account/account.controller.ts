import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Patch, Put } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentPrincipal, type Principal } from '../auth/access.decorators.js';
import { type ReceiptInput, receiptInputSchema } from '../entitlements/entitlements.schemas.js';
import { EntitlementsService } from '../entitlements/entitlements.service.js';
import {
  type PreferencesUpdate,
  preferencesUpdateSchema,
  type User,
  userSchema,
} from './account.schemas.js';
import { UsersService } from './users.service.js';

@Controller()
export class AccountController {
  constructor(
    private readonly users: UsersService,
    private readonly entitlements: EntitlementsService,
  ) {}

  @Get('me')
  @ApiOkResponse({ standardSchema: userSchema })
  getUser(@CurrentPrincipal() { userId }: Principal): Promise<User> {
    return this.users.getUser(userId);
  }

  @Patch('me')
  @ApiOkResponse({ standardSchema: userSchema })
  updatePreferences(
    @CurrentPrincipal() { userId }: Principal,
    @Body({ schema: preferencesUpdateSchema }) update: PreferencesUpdate,
  ): Promise<User> {
    return this.users.updatePreferences(userId, update);
  }

  @Put('me/entitlement')
  @ApiOkResponse({ standardSchema: userSchema })
  async applyReceipt(
    @CurrentPrincipal() { userId }: Principal,
    @Body({ schema: receiptInputSchema }) { receipt }: ReceiptInput,
  ): Promise<User> {
    await this.entitlements.applyReceipt(userId, receipt);
    return this.users.getUser(userId);
  }

  @Delete('account')
  @HttpCode(HttpStatus.ACCEPTED)
  deleteAccount(@CurrentPrincipal() { userId }: Principal): Promise<void> {
    return this.users.deleteUser(userId);
  }
}
